import { SLOW_MS } from '../config/waits';

/**
 * `watch(part, call)` settles as the call does. While that is slow, `slowCalls`
 * in the state holds its { part }: 'storage' or 'addressBook'.
 */
export const createSlowWatch = (state) => (part, call) => {
  const entry = { part };
  const update = (change) =>
    state.setState(({ slowCalls }) => ({ slowCalls: change(slowCalls) }));
  const timer = setTimeout(() => update((all) => [...all, entry]), SLOW_MS);
  return call.finally(() => {
    clearTimeout(timer);
    update((all) => all.filter((each) => each !== entry));
  });
};
