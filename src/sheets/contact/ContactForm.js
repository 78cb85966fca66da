import { useState } from 'react';
import { Button } from '../../components/Buttons/Button';
import { Sheet } from '../../components/Modals/Sheet';
import { ContactFields } from './ContactFields';
import { LabelPicker } from './LabelPicker';
import { useNumberAdvice } from './useNumberAdvice';

/** The sheet that Quick add and Edit share. `children` go above the labels. */
export const ContactForm = ({
  form,
  contact,
  notice,
  onSave,
  onOpen,
  onRestore,
  children,
  ...sheet
}) => {
  const advice = useNumberAdvice(form.newPhone, contact);
  const { activeTwin, archivedTwin } = advice;
  const [askedTwin, setAskedTwin] = useState();

  const save = () => {
    form.touch('name');
    form.touch('phone');
    form.leavePhone();
    if (activeTwin) setAskedTwin(activeTwin);
    else if (form.valid) onSave();
  };

  return (
    <Sheet
      {...sheet}
      // In the title row, where no keyboard can cover it.
      action={
        <Button
          testID="save-contact"
          label="Save"
          disabled={!form.valid}
          onPress={save}
        />
      }
    >
      {notice}
      <ContactFields
        form={form}
        advice={advice}
        insist={askedTwin === activeTwin}
        on={{
          save,
          saveAnyway: onSave,
          openExisting: () => onOpen(activeTwin.id),
          restore: () => onRestore(archivedTwin),
        }}
      />
      {children}
      <LabelPicker
        value={form.values.labelId}
        onChange={(id) => form.set('labelId', id)}
      />
    </Sheet>
  );
};
