import { suggestedName } from '@/features/planImport/draft';
import { MOST_LINES } from '@/features/planImport/lines';
import { MOST_BYTES } from '@/features/planImport/reading';
import { named } from '../skills/fixtures';
import { read, reasons } from './setUp';

test.each([
  'Hull Upgrades 4',
  'Hull Upgrades\tIV',
  '  hull   UPGRADES iv ',
  '12. Hull Upgrades IV (2 days, 3 hours; Start: 08/01/2027 15:00; Finish: 10/01/2027 18:00)',
  '<localized hint="Hull Upgrades">Rumpf-Upgrades*</localized> 4',
  '<localized hint="船体加固理论">Hull Upgrades*</localized> 4',
  '- Hull Upgrades: level 4',
  '"Hull Upgrades";4.0',
  'Hull Upgrades ４',
])('%j is Hull Upgrades IV', async (line) => {
  const draft = await read(line);
  expect(named(draft.skills)).toEqual(['Hull Upgrades IV']);
  expect(draft.unread).toEqual([]);
});

test('tabs, digits and numerals can share a plan', async () => {
  const draft = await read('Shield Management\t4', 'Capital Ships 3', 'Drones V');
  expect(named(draft.skills)).toEqual(['Shield Management IV', 'Capital Ships III', 'Drones V']);
});

test('lower levels and prerequisites are added, and the order is kept', async () => {
  const draft = await read('Amarr Frigate 2', 'Mechanics 1', 'Amarr Frigate 1');
  expect(named(draft.steps)).toEqual([
    'Spaceship Command I',
    'Amarr Frigate I',
    'Amarr Frigate II',
    'Mechanics I',
  ]);
  expect(named(draft.prerequisites)).toEqual(['Spaceship Command I']);
});

test('each line that is not read has its number and its reason', async () => {
  const draft = await read(
    'Week one',
    '',
    'Gunery 5',
    'Drones',
    'Drones 0',
    'Drones VI',
    'Drones -1',
    'Drones 2.5',
    'Rifter',
    'Mining 1'
  );
  expect(named(draft.steps)).toEqual(['Mining I']);
  expect(reasons(draft)).toEqual([
    [1, 'notASkill'],
    [3, 'unknownSkill'],
    [4, 'noLevel'],
    [5, 'levelZero'],
    [6, 'badLevel'],
    [7, 'badLevel'],
    [8, 'badLevel'],
    [9, 'outsideFitting'],
  ]);
});

test.each([
  ['## Week one', 'Week one'],
  ['Rifter', 'Rifter'],
  ['Gunery 5', 'miner'],
  ['icon: https://example.org/icon', 'miner'],
])('under %j, miner.txt is named %j', async (title, name) => {
  expect(suggestedName(await read(title, 'Mining 1'), 'miner.txt')).toBe(name);
});

test('lines past the limit are reported as one', async () => {
  const { unread } = await read('junk\n'.repeat(400_000));
  expect(unread).toHaveLength(MOST_LINES + 1);
  expect(unread.at(-1)).toMatchObject({ number: MOST_LINES + 1, reason: 'pastLastLine' });
});

test('the size limit counts bytes', async () => {
  expect(await read('é'.repeat(MOST_BYTES / 2))).toMatchObject({ steps: [] });
  expect(await read('é'.repeat(MOST_BYTES / 2 + 1))).toEqual({ refusal: 'tooLarge' });
});
