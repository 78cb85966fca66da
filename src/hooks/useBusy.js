import { useRef, useState } from 'react';
import { useOverlayState, useOwnOverlay } from '../providers/OverlayProvider';
import { topKeyOf } from '../providers/overlays';
import { noteToastSeen, tellingErrors } from '../providers/toasts';
import { useSettled } from './useSettled';

/**
 * `run(task)` does nothing while an earlier task is under way. A task is `working`
 * unless it waits for the owner in a sheet or dialog, and `busy` once it has been
 * working for half a second.
 */
export const useBusy = () => {
  const [running, setRunning] = useState();
  // Two presses can arrive before the next render.
  const isRunning = useRef(false);
  const ownKey = useOwnOverlay()?.key;
  const working = useOverlayState((state) =>
    topKeyOf(state) === ownKey ? running : undefined,
  );
  const settled = useSettled(working);

  const run = tellingErrors(async (task) => {
    noteToastSeen();
    const work = !isRunning.current && task();
    if (!work?.then) return;
    isRunning.current = true;
    setRunning(work);
    await work.finally(() => {
      isRunning.current = false;
      setRunning(undefined);
    });
  });

  return { run, working: Boolean(working), busy: Boolean(working) && settled };
};
