import { memoize } from 'es-toolkit/function/memoize';

/** Data is never mutated, so what derives from an object lasts as long. */
export const cachePerObject = (derive) =>
  memoize(derive, { cache: new WeakMap() });
