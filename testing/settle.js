/** Resolves once every promise that needs no timer has run. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** In this file's tests, timers wait for `passTime`. */
export const holdTimers = () => {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'Date'] }),
  );
  afterEach(() => jest.clearAllTimers());
};

/** Lets every deadline pass, and resolves as `promise` then has. */
export const passTime = async (promise) => {
  let ended = false;
  Promise.allSettled([promise]).then(() => (ended = true));
  await settle();
  for (let left = 1000; jest.getTimerCount() > 0; left -= 1) {
    if (left === 0) throw new Error('The app never comes to rest');
    jest.advanceTimersToNextTimer();
    await settle();
  }
  if (!ended) throw new Error('It hangs for good');
  return promise;
};

/**
 * Holds the next call of `service[name]`. `release()` lets it go through late,
 * and answer unless told `{ answer: false }`.
 */
export const holdNext = (service, name) => {
  let args;
  let resolve;
  jest.spyOn(service, name).mockImplementationOnce((...given) => {
    args = given;
    return new Promise((answer) => (resolve = answer));
  });
  return ({ answer = true } = {}) => {
    const late = service[name](...args);
    if (answer) resolve(late);
    return settle();
  };
};
