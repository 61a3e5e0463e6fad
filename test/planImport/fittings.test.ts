import { finalLevels } from '@/features/skills/steps';
import { named } from '../skills/fixtures';
import { itemNames, read, reasons } from './setUp';

test('a hull, modules, charges and drones become the skills they need', async () => {
  const draft = await read(
    '[Tristan, Scout]',
    'Damage Control II',
    'Core Probe Launcher I, Core Scanner Probe I',
    'Hobgoblin I x5'
  );
  expect(draft.name).toBe('Tristan: Scout');
  expect(named(finalLevels(draft.steps)).sort()).toEqual([
    'Astrometrics I',
    'Drones I',
    'Gallente Frigate I',
    'Hull Upgrades IV',
    'Light Drone Operation I',
    'Mechanics I',
    'Science III',
    'Spaceship Command I',
  ]);
});

test.each([
  ['200mm AutoCannon II,Barrage S', ['200mm AutoCannon II', 'Barrage S']],
  ['200mm AutoCannon II, Barrage S /OFFLINE', ['200mm AutoCannon II', 'Barrage S']],
  ['Damage Control II/offline', ['Damage Control II']],
  ['Damage Control II,', ['Damage Control II']],
  ['Barrage S x1,200', ['Barrage S']],
  ['Exotic Dancers, Male x2', ['Exotic Dancers, Male']],
  ['‘Augmented’ Hobgoblin x1', ["'Augmented' Hobgoblin"]],
  ['<localized hint="Damage Control II">损伤控制 II*</localized>', ['Damage Control II']],
  ['[Empty Low slot]', []],
])('the line %j gives %j', async (line, names) => {
  const draft = await read('[Obelisk, Test]', line);
  expect(itemNames(draft)).toEqual(['Obelisk', ...names]);
  expect(draft.unread).toEqual([]);
});

test.each([
  ['[Rifter, ]', 'Rifter'],
  ['[Rifter]', 'Rifter'],
  ['[Rifter,[PvP] fast, cheap]', 'Rifter: [PvP] fast, cheap'],
  ['[rifter, Fleet Rifter]', 'Fleet Rifter'],
  ['[Rifter, $& %{hull}]', 'Rifter: $& %{hull}'],
])('the header %j names the plan %j', async (header, name) => {
  expect(await read(header)).toMatchObject({ name, unread: [] });
});

test('a mutated module needs what its base needs', async () => {
  const draft = await read(
    '[Vexor, Rolled]',
    'Stasis Webifier II [1]',
    '',
    '[1] Stasis Webifier II',
    '  Gravid Stasis Webifier Mutaplasmid',
    '  cpu 28.5, maxRange 11000.0, speedFactor -61.2',
    'Gunery 5'
  );
  expect(itemNames(draft)).toEqual(['Vexor', 'Stasis Webifier II']);
  expect(reasons(draft)).toEqual([[7, 'unknownItem']]);
});

test('ore in the hold asks for no refining skill', async () => {
  const [laden, empty] = [await read('[Venture,]', 'Veldspar x900'), await read('[Venture,]')];
  expect(itemNames(laden)).toEqual(['Venture', 'Veldspar']);
  expect(laden.steps).toEqual(empty.steps);
});

test('a title, an unknown hull, an unknown charge and an unpublished type are each reported', async () => {
  const draft = await read(
    'Fleet doctrine',
    '[Riftre, Tackle]',
    '200mm AutoCannon II, Barage S',
    'Asset Safety Wrap'
  );
  expect(itemNames(draft)).toEqual(['200mm AutoCannon II']);
  expect(reasons(draft)).toEqual([
    [1, 'notASkill'],
    [2, 'unknownHull'],
    [3, 'unknownItem'],
    [4, 'unknownItem'],
  ]);
  expect(draft.unread[2].text).toBe('Barage S');
});

test('several fittings and their support skills make one plan', async () => {
  const draft = await read('[Rifter, A]', '[Slasher, B]', 'Navigation 4');
  expect(itemNames(draft)).toEqual(['Rifter', 'Slasher']);
  expect(named(draft.skills)).toEqual(['Navigation IV']);
});
