import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-uv';
const MINIMUM_INTERVAL_MINUTES = 30;

/** Periodic work while the app is closed. The system chooses when, and whether, it runs. */
export function createBackgroundTask() {
  return {
    /** Call while the entry file loads: the task manager unregisters a task that is undefined when it fires. */
    register(handler) {
      defineTask(TASK_NAME, async () => {
        try {
          await handler();
          return BackgroundTaskResult.Success;
        } catch (error) {
          console.warn(`Background task "${TASK_NAME}" failed.`, error);
          return BackgroundTaskResult.Failed;
        }
      });
      return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
  };
}
