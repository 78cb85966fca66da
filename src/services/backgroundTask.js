import BackgroundFetch from 'react-native-background-fetch';

const OPTIONS = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Runs `task` about every 15 minutes, when the system allows. */
export const runPeriodically = (task) => {
  // The system penalises an app that does not say it has finished.
  const finish = (taskId) => BackgroundFetch.finish(taskId);
  const run = (taskId) => task().finally(() => finish(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
  // Rejects when background refresh is off; the next launch catches up.
  BackgroundFetch.configure(OPTIONS, run, finish).catch(() => {});
};
