import { useState } from 'react';
import { Button } from '../../components/Buttons/Button';
import { Column } from '../../components/Layout/Column';
import { Sheet } from '../../components/Modals/Sheet';
import { PINNED_TEXT_SCALE } from '../../config/theme';
import { ContactFields } from './ContactFields';
import { LabelPicker } from './LabelPicker';
import { useNumberAdvice } from './useNumberAdvice';

/** The sheet that Quick add and Edit share. `children` go above the labels. */
export const ContactForm = ({
  form,
  sheet,
  contact,
  notice,
  onSave,
  onOpen,
  onRestore,
  children,
  ...props
}) => {
  const advice = useNumberAdvice(
    form.newPhone,
    contact,
    sheet.saving || sheet.leaving,
  );
  const { activeDuplicate, archivedDuplicate } = advice;
  const [askedDuplicate, setAskedDuplicate] = useState();

  const save = () => {
    form.touch('name');
    form.touch('phone');
    if (activeDuplicate) setAskedDuplicate(activeDuplicate);
    else if (form.valid) onSave();
  };

  return (
    <Sheet
      {...sheet.sheetProps}
      {...props}
      // In the title row, where no keyboard can cover it.
      action={
        <Button
          testID="save-contact"
          label="Save"
          maxTextScale={PINNED_TEXT_SCALE}
          disabled={!form.valid || sheet.sheetProps.busy}
          onPress={save}
        />
      }
    >
      {notice}
      <Column $gap={0}>
        <ContactFields
          form={form}
          readOnly={sheet.saving}
          advice={advice}
          mustChoose={askedDuplicate === activeDuplicate}
          on={{
            save,
            saveAnyway: onSave,
            openExisting: () => onOpen(activeDuplicate.id),
            restore: () => onRestore(archivedDuplicate),
          }}
        />
        {children}
      </Column>
      <LabelPicker
        value={form.values.labelId}
        onChange={(id) => form.set('labelId', id)}
      />
    </Sheet>
  );
};
