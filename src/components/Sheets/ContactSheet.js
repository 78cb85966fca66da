import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useCallback, useRef, useState } from 'react';
import { timerById } from '../../config/timers';
import { useContactForm } from '../../hooks/useContactForm';
import { useSheet } from '../../hooks/useSheet';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { useApp, useAppState } from '../../providers/AppProvider';
import { useOverlay } from '../../providers/OverlayProvider';
import { Button } from '../Buttons/Button';
import { Field } from '../Inputs/Field';
import { LabelPicker } from '../Inputs/LabelPicker';
import { TimerControl } from '../Inputs/TimerControl';
import { Column } from '../Layout/Column';
import { ConfirmModal } from '../Modals/ConfirmModal';
import { NumberHints } from './NumberHints';
import { Sheet } from './Sheet';

const DISCARD = {
  title: 'Discard what you typed?',
  message: 'It has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/**
 * Quick add, or Edit when given a `contact`. Answers { existingId } if the owner
 * chose to open an existing contact instead.
 */
export const ContactSheet = ({ contact, draft, onDone }) => {
  const app = useApp();
  const open = useOverlay();
  const sheet = useSheet(onDone);
  const submit = useSheetSubmit(sheet);
  const form = useContactForm(contact, draft);
  const lastTimer = useAppState(({ data }) => data.settings.lastTimerChoice);
  const [timer, setTimer] = useState(timerById(lastTimer));
  const [askedTwin, setAskedTwin] = useState();
  const phoneInput = useRef();

  const saveAnyway = () =>
    contact
      ? submit(() => app.editContact(contact.id, form.values), 'Changes saved')
      : submit(
          () => app.addContact({ ...form.values, timer }),
          'Contact saved',
        );

  const save = () => {
    form.touch('name');
    form.touch('phone');
    if (form.activeTwin) setAskedTwin(form.activeTwin);
    else if (form.valid) saveAnyway();
  };

  const askToDiscard = useCallback(async () => {
    if (await open(ConfirmModal, DISCARD)) sheet.cancel();
  }, [open, sheet]);

  return (
    <Sheet
      control={sheet}
      title={contact ? 'Edit contact' : 'New contact'}
      onLeave={form.dirty ? askToDiscard : undefined}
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
          onSubmitEditing={save}
        />
        <NumberHints
          form={form}
          insist={askedTwin === form.activeTwin}
          onOpen={(existingId) => sheet.close({ existingId })}
          onSaveAnyway={saveAnyway}
          onRestore={(id) =>
            submit(() => app.renewContact(id, timer), 'Contact restored')
          }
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
