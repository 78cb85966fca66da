import { useLayoutEffect } from 'react';
import { useOwnOverlay } from '../providers/OverlayProvider';
import { useBusy } from './useBusy';

/**
 * For a sheet that acts. `submit(task)` runs one task at a time, and closes the
 * sheet if it resolves to true. While `changed`, no notification closes it.
 */
export const useSheet = (changed) => {
  const { close, hold, leaving } = useOwnOverlay();
  const [, run] = useBusy();
  useLayoutEffect(() => hold(changed), [hold, changed]);
  return {
    leaving,
    close,
    submit: (task) =>
      leaving ||
      run(async () => {
        if (await task()) close();
      }),
  };
};
