import { useRef, useState } from 'react';
import { tellingErrors } from '../providers/toasts';

/** [busy, run]. `run(task)` does nothing while an earlier task is under way. */
export const useBusy = () => {
  const [busy, setBusy] = useState(false);
  // Two presses can arrive before the next render.
  const running = useRef(false);
  const run = async (task) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await tellingErrors(task)();
    running.current = false;
    setBusy(false);
  };
  return [busy, run];
};
