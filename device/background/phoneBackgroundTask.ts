import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { CrashReporterAdapter } from '../crashReporter/types';
import type { BackgroundTaskAdapter } from './types';

const TASK_NAME = 'trenchline-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export function createPhoneBackgroundTask(
  crashReporter: CrashReporterAdapter,
): BackgroundTaskAdapter {
  return {
    defineTask(task) {
      TaskManager.defineTask(TASK_NAME, async () => {
        try {
          await task();
          return BackgroundTaskResult.Success;
        } catch (error) {
          crashReporter.captureError(error);
          return BackgroundTaskResult.Failed;
        }
      });
      registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
        crashReporter.captureError,
      );
    },
  };
}
