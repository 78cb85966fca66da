import { withTimeout } from 'es-toolkit/promise/withTimeout';

/** Resolves to whether `promise` ended, well or badly, within `ms`. */
export const endsWithin = (promise, ms) =>
  withTimeout(() => Promise.allSettled([promise]), ms).then(
    () => true,
    () => false,
  );

/**
 * Settles as `call` does, or rejects once `ms` have passed. The call may still
 * take effect after that, so `onOverdue` is handed it.
 */
export const withDeadline = async (call, ms, onOverdue) => {
  if (await endsWithin(call, ms)) return call;
  onOverdue?.(call);
  throw new Error('No answer in time');
};
