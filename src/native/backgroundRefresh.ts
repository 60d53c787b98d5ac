import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';

const CONFIG: BackgroundFetchConfig = {
  // Minutes. Reminders are scheduled days ahead, so an hourly top-up is enough.
  minimumFetchInterval: 60,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Runs `refresh` whenever the system grants background time. Call it while the bundle loads. */
export const registerBackgroundRefresh = (refresh: () => Promise<void>): void => {
  // The system grants less time to an app that leaves a task unfinished.
  const finishTask = (taskId: string) => BackgroundFetch.finish(taskId);
  const runTask = (taskId: string) => refresh().finally(() => finishTask(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  // iOS rejects when Background App Refresh is off. Opening the app then tops reminders up.
  BackgroundFetch.configure(CONFIG, runTask, finishTask).catch(() => undefined);
};
