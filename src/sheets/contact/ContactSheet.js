import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { timerById } from '../../config/timers';
import { useSheet } from '../../hooks/useSheet';
import { useAppState } from '../../providers/AppProvider';
import { Button } from '../../components/Buttons/Button';
import { Field } from '../../components/Inputs/Field';
import { Column } from '../../components/Layout/Column';
import { Sheet } from '../../components/Modals/Sheet';
import { useDiscard } from '../../components/Modals/useDiscard';
import { LabelPicker } from './LabelPicker';
import { NumberHints } from './NumberHints';
import { TimerControl } from './TimerControl';
import { useContactForm } from './useContactForm';

/**
 * Quick add, or Edit when given a `contact`. Answers { existingId } if the owner
 * chose to open an existing contact instead.
 */
export const ContactSheet = ({ contact, draft, onSave, onRestore }) => {
  const form = useContactForm(contact, draft);
  const { submit, close } = useSheet(form.dirty);
  const discard = useDiscard(contact?.name);
  const lastTimer = useAppState(({ data }) => data.settings.lastTimerChoice);
  const [timer, setTimer] = useState(timerById(lastTimer));
  const [askedTwin, setAskedTwin] = useState();
  const phoneInput = useRef();

  const saveAnyway = () => submit(() => onSave({ ...form.values, timer }));

  const save = () => {
    form.touch('name');
    form.touch('phone');
    if (form.activeTwin) setAskedTwin(form.activeTwin);
    else if (form.valid) saveAnyway();
  };

  return (
    <Sheet
      title={contact ? `Edit ${contact.name}` : 'New contact'}
      onLeave={form.dirty ? discard : undefined}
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
      <Column $gap={0}>
        <Field
          Input={BottomSheetTextInput}
          testID="name-input"
          label="Name"
          value={form.values.name}
          error={form.errors.name}
          onChangeText={(text) => form.set('name', text)}
          autoFocus
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={() => {
            form.touch('name');
            phoneInput.current.focus();
          }}
        />
        <Field
          Input={BottomSheetTextInput}
          ref={phoneInput}
          testID="phone-input"
          label="Phone number"
          value={form.values.phone}
          error={form.errors.phone}
          onChangeText={(text) => form.set('phone', text)}
          inputMode="tel"
          enterKeyHint="done"
          // On iOS this is the bar above the pad, which only puts the pad away.
          onSubmitEditing={Platform.OS === 'ios' ? undefined : save}
        />
        <NumberHints
          form={form}
          insist={askedTwin === form.activeTwin}
          onOpen={(existingId) => (contact ? discard : close)({ existingId })}
          onSaveAnyway={saveAnyway}
          onRestore={() => submit(() => onRestore(form.archivedTwin, timer))}
        />
      </Column>
      {!contact && <TimerControl value={timer} onChange={setTimer} />}
      <LabelPicker
        value={form.values.labelId}
        onChange={(id) => form.set('labelId', id)}
      />
    </Sheet>
  );
};
