import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'muster-sync';
const MIN_INTERVAL_MINUTES = 15;

export async function registerBackgroundSync(task: () => Promise<boolean>): Promise<void> {
  const { BackgroundTaskResult, BackgroundTaskStatus } = BackgroundTask;
  // Must run while the entry module loads: a background launch mounts no component.
  TaskManager.defineTask(TASK_NAME, async () =>
    (await task()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );

  if ((await BackgroundTask.getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
