import { useLayoutEffect } from 'react';
import { ConfirmModal } from '../components/Modals/ConfirmModal';
import { useBusy } from '../hooks/useBusy';
import { useAppState } from '../providers/AppProvider';
import { useOverlays, useOwnOverlay } from '../providers/OverlayProvider';
import { hideToast } from '../providers/toasts';

const discardQuestion = (name) => ({
  title: 'Discard what you typed?',
  message: name
    ? `Your changes to ${name} have not been saved.`
    : 'It has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
});

const stillSavingQuestion = (name = 'this contact') => ({
  title: `Still saving ${name}`,
  message: 'If you close the form and saving fails, what you typed is lost.',
  confirmLabel: 'Close',
  cancelLabel: 'Keep waiting',
});

/**
 * For a sheet that saves, about the contact called `name`. It stays until its save
 * answers, and can be left sooner only once storage is said to be slow.
 */
export const useSheet = ({ changed, name }) => {
  const { open, forms } = useOverlays();
  const { isOpen, close, leaving, report } = useOwnOverlay();
  // A save that stops to ask a question is not `saving` until that is answered.
  const { run, working: saving, busy } = useBusy();
  const isSlow = useAppState(({ slowCalls }) =>
    slowCalls.some(({ part }) => part === 'storage'),
  );
  const locked = saving && !isSlow;

  const stays = changed || saving;
  useLayoutEffect(() => report({ stays }), [report, stays]);

  const leave = async (answer) => {
    if (locked) return;
    const question = saving ? stillSavingQuestion : discardQuestion;
    if (!changed || (await open(ConfirmModal, question(name)))) close(answer);
  };

  const save = async (task) => {
    // What it said of the last try is about to be out of date.
    hideToast();
    forms.saving = true;
    if (await task().finally(() => (forms.saving = false))) close();
  };

  return {
    saving,
    leaving,
    /** For the Sheet. */
    sheetProps: { saving, busy, locked, onLeave: stays ? leave : undefined },
    /** Closes with that answer, asking first if there is anything to lose. */
    leave,
    close,
    /** Runs one task at a time, and closes the sheet if it resolves to true. */
    submit(task) {
      if (isOpen()) run(() => save(task));
    },
  };
};
