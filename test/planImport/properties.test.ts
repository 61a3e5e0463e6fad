import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { gameTextOf } from '@/features/planImport/gameText';
import { stepsFor } from '@/features/skills/steps';
import { anyPlan } from '../coaching/anyPlan';
import { game } from '../skills/fixtures';
import { read, readFile } from './setUp';

const check = (numRuns, ...property) =>
  fc.assert(fc.asyncProperty(...property), { seed: 7, numRuns });

const SOURCES = [
  'Caldari Cruiser III\nAuto-Targeting Missiles\t2\n3. Drones V (4 days)',
  '[Rifter, Tackle]\n200mm AutoCannon II, Barrage S\n[Empty Med slot]\nDamage Control II /offline\nWarrior I x1',
  '<?xml version="1.0"?>\n<plan name="Guns">\n<entry skillID="3301" level="3" />\n</plan>',
];

const CHANGES = [
  (text) => `Plan for recruits\n${text}`,
  (text) => text.toUpperCase(),
  (text) => text.toLowerCase(),
  (text) => text.replaceAll(' ', '  '),
  (text) => text.replaceAll(' ', '\u00a0'),
  (text) => `\n${text.replaceAll('\n', '\n \n')}\n\n`,
  (text) => text.replaceAll('\n', '\r\n'),
  (text) => `\ufeff${text}`,
];

async function expectRoundTrip(steps) {
  const parts = gameTextOf(steps, game.catalogue).map(({ text }) => text);
  expect(parts.filter((part) => part.split('\n').length > 150)).toEqual([]);
  expect(await read(...parts)).toMatchObject({ steps, prerequisites: [], unread: [] });
}

test('export then import returns the plan', () => check(60, anyPlan(), expectRoundTrip));

test('that holds for every level of every skill', () => {
  const everything = [...game.catalogue.keys()].map((skillId) => ({ skillId, level: 5 }));
  return expectRoundTrip(stepsFor(everything, game.catalogue));
});

test.each(SOURCES)('however it was saved or typed, %j gives one plan', async (source) => {
  const { steps } = await read(source);
  expect(steps.length).toBeGreaterThan(3);
  await check(25, fc.subarray(CHANGES), async (changes) => {
    const draft = await readFile(
      Buffer.from(changes.reduce((text, change) => change(text), source))
    );
    expect(draft.steps).toEqual(steps);
    expect(draft.unread).toHaveLength(changes.includes(CHANGES[0]) ? 1 : 0);
  });
});

test('no text or bytes make a reader throw', () => {
  const wholes = ['', ...SOURCES].flatMap((source) => [Buffer.from(source), gzipSync(source)]);
  const noise = fc.oneof(fc.uint8Array(), fc.string(), fc.string({ unit: 'binary' }));
  return check(
    300,
    fc.constantFrom(...wholes),
    noise,
    fc.nat(),
    fc.nat(9),
    async (whole, added, place, cut) => {
      const at = place % (whole.length + 1);
      const pieces = [whole.subarray(0, at), Buffer.from(added), whole.subarray(at + cut)];
      const outcome = await readFile(Buffer.concat(pieces));
      expect(outcome.refusal ?? outcome.steps).toBeDefined();
    }
  );
});
