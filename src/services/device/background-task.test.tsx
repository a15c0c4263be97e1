import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { scheduleBackgroundTask } from './background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn().mockResolvedValue(undefined),
}));

function runDefinedTask() {
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return executeTask({} as never);
}

test('the task is registered for every 15 minutes', () => {
  scheduleBackgroundTask(jest.fn());

  expect(registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 15 });
});

test('a task that resolves is reported as a success', async () => {
  scheduleBackgroundTask(async () => undefined);

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
});

test('a task that rejects is reported as failed', async () => {
  scheduleBackgroundTask(() => Promise.reject(new Error('Keychain is locked')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});
