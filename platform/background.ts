// The periodic task that the system runs while the app is closed.
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundService } from '../core/services';

const TASK_NAME = 'process-queue';
const MINIMUM_INTERVAL_MINUTES = 15;
// Android stops a worker after 10 minutes and iOS after a few, and no notice arrives: expo-background-task's
// expiration event requires a "url" entry that its own notification lacks.
const TASK_TIMEOUT_MS = 3 * 60 * 1000;

export function createBackgroundService(): BackgroundService {
  return {
    registerTask(runTask) {
      defineTask(TASK_NAME, async () => {
        const controller = new AbortController();
        const timer = setTimeout(() => controller.abort(), TASK_TIMEOUT_MS);
        try {
          await runTask(controller.signal);
          return BackgroundTaskResult.Success;
        } catch {
          return BackgroundTaskResult.Failed;
        } finally {
          clearTimeout(timer);
        }
      });
      // Without the task, jobs still run whenever the app is open.
      registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(console.warn);
    },
  };
}
