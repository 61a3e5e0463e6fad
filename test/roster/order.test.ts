import fc from 'fast-check';
import { readRoster } from '@/db/roster';
import { saveRosterOrder } from '@/db/rosterOrder';
import { inOrderOf } from '@/features/roster/arranging';
import { totalSpOf } from '@/features/roster/character';
import { ROSTER_SORTS, sortRoster } from '@/features/roster/sorts';
import { trainingOf } from '@/features/training/standing';
import { aPilot } from '~/dev/standIn/world/builders';
import { launch } from '../support/launch';
import { anyCharacter, anyTime, SEEDED } from '../training/anyCharacter';

const anyRoster = fc.uniqueArray(anyCharacter, { selector: ({ id }) => id });
const forAnyRoster = (check) => fc.assert(fc.property(anyRoster, anyTime, check), SEEDED);
const idsOf = (characters) => characters.map(({ id }) => id);
const isRising = (values) =>
  values.every((value, index) => index === 0 || values[index - 1] <= value);

function endOfSkill(character, now) {
  const training = trainingOf(character, now);
  return training ? (training.current?.endsAt ?? -Infinity) : Infinity;
}

test.each(ROSTER_SORTS)('the %s sort keeps everyone, and is stable', (sort) => {
  forAnyRoster((roster, now) => {
    const sorted = sortRoster(Object.freeze(roster), sort, now);
    expect(idsOf(sorted).sort()).toEqual(idsOf(roster).sort());
    expect(idsOf(sortRoster(sorted, sort, now))).toEqual(idsOf(sorted));
  });
});

test.each([
  ['name', ({ name }) => name.toLowerCase()],
  ['wallet', ({ wallet }) => -(wallet ?? -Infinity)],
  ['skillPoints', (character, now) => -(totalSpOf(character, now) ?? -Infinity)],
  ['trainingEnd', endOfSkill],
])('the %s sort is in order, with the unknown last', (sort, keyOf) => {
  forAnyRoster((roster, now) => {
    expect(isRising(sortRoster(roster, sort, now).map((each) => keyOf(each, now)))).toBe(true);
  });
});

test('numbered alts sort by their number', () => {
  const roster = ['Miner 10', 'miner 2', 'Miner 1'].map((name) => ({ name }));
  expect(sortRoster(roster, 'name', 0).map(({ name }) => name)).toEqual([
    'Miner 1',
    'miner 2',
    'Miner 10',
  ]);
});

test('the player’s order outlasts a new sign-in, and newcomers follow it', async () => {
  const pilots = [aPilot(), aPilot(), aPilot(), aPilot()];
  const [first, second, third, newcomer] = pilots;
  const app = await launch({ pilots, signedIn: [first, second, third] });

  await saveRosterOrder(app.db, [third.id, second.id]);
  await app.signIn(third);
  await app.signIn(newcomer);

  const expected = idsOf([third, second, first, newcomer]);
  expect(idsOf(await readRoster(app.db))).toEqual(expected);
  expect(idsOf(inOrderOf([third.id, second.id], pilots))).toEqual(expected);
});
