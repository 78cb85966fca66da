import { useLayoutEffect } from 'react';
import { ConfirmModal } from '../components/Modals/ConfirmModal';
import { useBusy } from '../hooks/useBusy';
import { useDrafts } from '../providers/DraftProvider';
import { useOverlays, useOwnOverlay } from '../providers/OverlayProvider';
import { addToToast } from '../providers/toasts';

/**
 * For a sheet that saves, about the contact called `name`. `draft` is what was
 * typed into it, as { form, values }, and is kept if a save fails after it closed.
 */
export const useSheet = ({ changed, draft, name }) => {
  const { open } = useOverlays();
  const { isOpen, close, leaving, report } = useOwnOverlay();
  const drafts = useDrafts();
  // A save that stops to ask a question is not `saving` until that is answered.
  const { run, working: saving, busy } = useBusy();

  // What is being saved cannot be discarded, and holds up no notification.
  const unsaved = changed && !saving;
  useLayoutEffect(() => report({ hasChanges: unsaved }), [report, unsaved]);

  const discard = async (answer) => {
    const agreed = await open(ConfirmModal, {
      title: 'Discard what you typed?',
      message: name
        ? `Your changes to ${name} have not been saved.`
        : 'It has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (agreed) close(answer);
  };

  const save = async (task) => {
    if (await task()) {
      close();
      // An earlier draft for this contact is out of date now.
      if (name)
        drafts.forEach(
          (each) => each.form === draft.form && drafts.delete(each),
        );
    } else if (draft && !isOpen()) {
      drafts.add(draft);
      addToToast('What you typed is kept in the form');
    }
  };

  return {
    saving,
    leaving,
    /** For the Sheet. */
    sheetProps: { saving, busy, onLeave: unsaved ? discard : undefined },
    /** Closes with that answer, asking first if there is anything to lose. */
    leave: unsaved ? discard : close,
    close,
    /** Runs one task at a time, and closes the sheet if it resolves to true. */
    submit(task) {
      if (isOpen()) run(() => save(task));
    },
  };
};
