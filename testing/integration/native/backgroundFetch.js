// RNBackgroundFetch, of react-native-background-fetch (HeadlessTask.java,
// RNBackgroundFetch.mm), with the system's job scheduler behind it.
const TASK = { taskId: 'react-native-background-fetch', timeout: false };
const STATUS_AVAILABLE = 2;

export const createBackgroundFetch = (system, atFinish) => {
  let options;
  const finished = [];

  return {
    /** Resolves to `atFinish()` for each call of `finish`: the app may then be frozen. */
    async run() {
      if (!options) throw new Error('No background task was configured');
      if (system.isRunning() || !system.isAndroid) {
        await system.wake();
        await system.step(() => system.emit('fetch', TASK));
      } else if (options.enableHeadless && options.stopOnTerminate === false) {
        await system.wake();
        await system.step(() => system.runHeadless('BackgroundFetch', TASK));
      }
      return finished.splice(0);
    },

    modules: () => ({
      RNBackgroundFetch: {
        addListener() {},
        removeListeners() {},
        async configure(given) {
          options = given;
          return STATUS_AVAILABLE;
        },
        finish(taskId) {
          if (taskId === TASK.taskId) finished.push(atFinish());
        },
      },
    }),
  };
};
