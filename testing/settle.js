/** Resolves once every promise that needs no timer has run. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));
