import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Asks the system to run `task` now and then while the app is closed; the system decides when.
 * Call it while the entry module loads, because a background launch mounts no component.
 */
export function scheduleBackgroundTask(task: () => Promise<unknown>): void {
  defineTask(TASK_NAME, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // The system may forbid background work, and the foreground triggers then remain.
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    () => undefined,
  );
}
