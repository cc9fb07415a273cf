import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'meeting-sync';
// The smallest interval that Android accepts. The default is 12 hours or more.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called at module scope of the entry point, because a background launch mounts no component. */
export function registerBackgroundTask(runTask) {
  TaskManager.defineTask(TASK_NAME, async () => {
    await runTask();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
