import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createPhoneBackgroundTask } from './phoneBackgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

function defineBackgroundTask(task: () => Promise<void>) {
  createPhoneBackgroundTask({ captureError: jest.fn() }).defineTask(task);
  const [name, execute] = (defineTask as jest.Mock).mock.lastCall;
  return { name, execute };
}

it('registers the task under the name that it defined', () => {
  const { name } = defineBackgroundTask(async () => {});

  expect(registerTaskAsync).toHaveBeenLastCalledWith(name, { minimumInterval: 15 });
});

it('tells the system that a completed task succeeded', async () => {
  const { execute } = defineBackgroundTask(async () => {});

  expect(await execute()).toBe(BackgroundTaskResult.Success);
});

it('tells the system that a rejected task failed', async () => {
  const { execute } = defineBackgroundTask(() => Promise.reject(new Error('sync failed')));

  expect(await execute()).toBe(BackgroundTaskResult.Failed);
});
