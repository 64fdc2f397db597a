// The periodic task that the system runs while the app is closed.
import { addExpirationListener, BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { BackgroundService } from '../core/services';

const TASK_NAME = 'process-queue';
const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundService(): BackgroundService {
  return {
    registerTask(runTask) {
      defineTask(TASK_NAME, async () => {
        const controller = new AbortController();
        // Android stops the worker without notice.
        const subscription = Platform.OS === 'ios' ? addExpirationListener(() => controller.abort()) : null;
        try {
          await runTask(controller.signal);
          return BackgroundTaskResult.Success;
        } catch {
          return BackgroundTaskResult.Failed;
        } finally {
          subscription?.remove();
        }
      });
      // Without the task, jobs still run whenever the app is open.
      registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(console.warn);
    },
  };
}
