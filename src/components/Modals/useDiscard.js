import { useOverlays, useOwnOverlay } from '../../providers/OverlayProvider';
import { ConfirmModal } from './ConfirmModal';

/** `discard(answer)` closes a sheet that holds changes, if the owner agrees. */
export const useDiscard = (name) => {
  const { open } = useOverlays();
  const { close } = useOwnOverlay();
  return async (answer) => {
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
    return agreed;
  };
};
