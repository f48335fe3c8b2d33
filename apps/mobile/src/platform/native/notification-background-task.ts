import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-reminders';
const MINIMUM_INTERVAL_MIN = 6 * 60;

export async function registerBackgroundTask(task: () => Promise<void>): Promise<void> {
  // Before the first await: the task manager unregisters a task that is undefined when it is due.
  defineTask(TASK_NAME, async () => {
    await task();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  // The status is `Restricted` in Expo Go and on the iOS simulator.
  if ((await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available) {
    await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN });
  }
}
