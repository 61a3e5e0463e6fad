import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { shareCore } from '@/bootstrap/sharedCore';
import { readRoster } from '@/db/roster';
import { DAY, HOUR, SECOND } from '@/features/time';
import { backgroundRunner } from '@/platform/backgroundRunner';
import { removeAllData } from '@/sync/clearing';
import { aPilot } from '~/dev/standIn/world/builders';
import { aJob } from '~/dev/standIn/world/industryBuilders';
import { eventually } from '../support/eventually';
import { launch, NOW } from '../support/launch';

const mockRegistered = new Map();

// The presets have no network, so requests reach the stand-in through Node's.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  getRegisteredTasksAsync: async () => [...mockRegistered.values()],
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  addExpirationListener: jest.fn(() => ({ remove: jest.fn() })),
  registerTaskAsync: async (taskName, options) =>
    mockRegistered.set(taskName, { taskName, options }),
  unregisterTaskAsync: async (taskName) => mockRegistered.delete(taskName),
}));

const intervals = () => [...mockRegistered.values()].map((task) => task.options.minimumInterval);

/** The system starts a closed app for its task, with no screen. */
async function wake(pilot) {
  const app = await launch({ pilots: [pilot] });
  await app.advance(2 * HOUR);
  app.clock.dropTimers();
  const { open } = shareCore({ ...app.services, backgroundRunner }, () => false);
  return { app, open, runTask: jest.mocked(TaskManager.defineTask).mock.lastCall[1] };
}

test('the task syncs and schedules with no screen, and is booked while anyone is there', async () => {
  const pilot = aPilot({ wallet: 1 });
  const { app, open, runTask } = await wake(pilot);
  Object.assign(pilot, { wallet: 2, jobs: [aJob(pilot, NOW + DAY)] });

  expect(await runTask()).toBe('success');

  app.core = await open();
  expect(await readRoster(app.db)).toMatchObject([{ wallet: 2 }]);
  expect(app.services.notifier.pending()).toHaveLength(1);
  expect(intervals()).toEqual([30]);
  await removeAllData(app.core);
  await eventually(() => expect(intervals()).toEqual([]));
});

test('the task and a screen that opens meanwhile renew a token once between them', async () => {
  const { app, open, runTask } = await wake(aPilot());

  const task = runTask();
  app.core = await open();
  await Promise.all([task, app.sync()]);

  expect(app.requests().filter((each) => each.grantType === 'refresh_token')).toHaveLength(1);
});

test('a stuck task ends at the warning on iOS, and by the clock on Android', async () => {
  const { app, open, runTask } = await wake(aPilot());
  app.standIn.faults.add({ match: { path: /wallet$/ }, effect: { hang: true } });
  const task = runTask();
  app.core = await open();
  await eventually(() => expect(app.requests(/wallet$/)).toHaveLength(2));

  jest.mocked(BackgroundTask.addExpirationListener).mock.lastCall?.[0]();
  const until = app.clock.now() + Platform.select({ ios: 5, android: 25 }) * SECOND;
  do await new Promise(setImmediate);
  while (app.clock.stepTowards(until));

  expect(await task).toBe('success');
});
