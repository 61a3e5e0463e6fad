import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { backgroundRunner } from '@/platform/backgroundRunner';

const mockRegistered = new Map();

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  getRegisteredTasksAsync: async () => [...mockRegistered.values()],
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  addExpirationListener: jest.fn(() => ({ remove: jest.fn() })),
  registerTaskAsync: jest.fn(async (taskName, options) => {
    if (!mockRegistered.has(taskName)) mockRegistered.set(taskName, { taskName, options });
  }),
  unregisterTaskAsync: async (taskName) => mockRegistered.delete(taskName),
}));

const intervals = () => [...mockRegistered.values()].map((task) => task.options.minimumInterval);

function run(task) {
  backgroundRunner.define(task);
  return jest.mocked(TaskManager.defineTask).mock.lastCall[1]();
}

test('the interval can be set, changed and stopped', async () => {
  await backgroundRunner.runEvery(15);
  expect(intervals()).toEqual([15]);
  await backgroundRunner.runEvery(60);
  expect(intervals()).toEqual([60]);
  await backgroundRunner.runEvery(null);
  expect(intervals()).toEqual([]);
});

test("asking for the same interval does not restart the system's countdown", async () => {
  await backgroundRunner.runEvery(30);
  jest.mocked(BackgroundTask.registerTaskAsync).mockClear();
  await backgroundRunner.runEvery(30);

  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test('the system is told how the task went', async () => {
  expect(await run(async () => {})).toBe('success');
  expect(await run(() => Promise.reject(new Error('The disk is full.')))).toBe('failed');
});

test('the task is told when iOS wants its time back', async () => {
  let wasTold;
  await run(async (signal) => {
    jest.mocked(BackgroundTask.addExpirationListener).mock.lastCall?.[0]();
    wasTold = signal.aborted;
  });

  expect(wasTold).toBe(Platform.OS === 'ios');
});
