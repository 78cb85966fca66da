import { useCallback, useRef, useState } from 'react';

/** `run(task)` does nothing while an earlier task runs, so a double tap acts once. */
export const useSingleFlight = () => {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run = useCallback(async (task) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await task();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);
  return [run, busy];
};
