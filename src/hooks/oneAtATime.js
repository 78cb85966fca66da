/** Ignores a call while an earlier one is under way, so a double tap acts once. */
export const oneAtATime = (command) => {
  let running;
  return (...args) =>
    (running ??= command(...args).finally(() => (running = undefined)));
};
