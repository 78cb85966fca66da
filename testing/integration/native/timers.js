// JavaTimerManager.kt: Android runs no JavaScript timer in the background, unless
// a headless task is running. Those that fell due run on the return.
export const installPausableTimers = (isPaused) => {
  const { setTimeout: set, clearTimeout: clear } = global;
  const due = new Map();

  global.setTimeout = Object.assign((callback, ms, ...args) => {
    const run = () => callback(...args);
    const id = set(() => (isPaused() ? due.set(id, run) : run()), ms);
    return id;
  }, set);
  global.clearTimeout = Object.assign((id) => {
    due.delete(id);
    clear(id);
  }, clear);

  return {
    resume() {
      for (const [id, run] of due) {
        due.delete(id);
        run();
      }
    },
    clearAll: () => due.clear(),
  };
};
