import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { LARGEST_BACKUP } from '@/features/backup/packing';
import { inspectBackup, readBackup } from '@/features/backup/reading';
import { pickBackup } from '@/sync/backup';
import { aCharacter, aProfile, fileOf } from './files';

const profile = aProfile({ characters: [aCharacter(7)] });
const snapshot = { ownerId: 7, day: '2026-01-01', wallet: 1234, assets: 0 };
const wealth = (change = {}) => ({ history: 'wealth', rows: [{ ...snapshot, ...change }] });
const sound = fileOf(profile, wealth(), wealth({ day: '2026-01-02' }));

test('a sound file says what it holds', async () => {
  expect(await inspectBackup(sound)).toMatchObject({
    profile: { characters: [{ id: 7 }] },
    rowCounts: { wealth: 2, journal: 0 },
  });
});

test.each([
  ['an empty file', Buffer.alloc(0), 'notBackup'],
  ['plain text', Buffer.from('Gunnery V'), 'notBackup'],
  ['a packed plan', gzipSync('<?xml version="1.0"?><plan/>'), 'notBackup'],
  ['a later version, whatever its shape', fileOf({ format: 'muster-backup', version: 2 }), 'newer'],
  ['a row of nobody', fileOf(profile, wealth({ ownerId: 8 })), 'damaged'],
  ['a day that is none', fileOf(profile, wealth({ day: '2026-02-30' })), 'damaged'],
  ['a character twice', fileOf(aProfile({ characters: [7, 7].map(aCharacter) })), 'damaged'],
  ['a line without end', gzipSync(Buffer.alloc(40_000_000, 'a')), 'damaged'],
  ['a header without end', Buffer.alloc(50_000_000, 1).fill('1f8b0808', 0, 4, 'hex'), 'damaged'],
])('%s is refused', async (_, bytes, fault) => {
  expect(await inspectBackup(bytes)).toBe(fault);
});

test('a changed digit, which only the checksum can tell, is caught', async () => {
  const stored = gzipSync(`${JSON.stringify(profile)}\n${JSON.stringify(wealth())}\n`, {
    level: 0,
  });
  stored.write('9', stored.indexOf('1234'));

  expect(await inspectBackup(stored)).toBe('damaged');
});

test('letters that straddle two pieces of the file stay whole', async () => {
  const name = '航🚀é'.repeat(20_000);
  const text = JSON.stringify(aProfile({ characters: [{ ...aCharacter(7), name }] }));

  const { characters } = await readBackup(gzipSync(text, { level: 0 }), () => {});

  expect(characters[0].name).toBe(name);
});

test('a file over the limit is refused unread', async () => {
  const read = jest.fn();
  const files = { pick: async () => ({ size: LARGEST_BACKUP + 1, read }) };

  expect(await pickBackup({ services: { files } })).toBe('tooLarge');
  expect(read).not.toHaveBeenCalled();
});

test('a file cut off anywhere is damaged', async () => {
  for (let length = 2; length < sound.length; length += 1) {
    expect(await inspectBackup(sound.subarray(0, length))).toBe('damaged');
  }
});

test('a flipped bit is refused, or else changes nothing that was read', async () => {
  const { profile, rowCounts } = await inspectBackup(sound);
  await fc.assert(
    fc.asyncProperty(fc.nat(sound.length - 1), fc.nat(7), async (at, bit) => {
      const result = await inspectBackup(
        sound.map((byte, i) => (i === at ? byte ^ (1 << bit) : byte))
      );
      if (typeof result === 'string') expect(result).toBe(at < 2 ? 'notBackup' : 'damaged');
      else expect(result).toMatchObject({ profile, rowCounts });
    }),
    { seed: 1, numRuns: 400 }
  );
});

test('no bytes make the reader throw or hang', async () => {
  const noise = fc.uint8Array({ maxLength: 400, size: 'max' });
  const anyFile = fc.oneof(
    noise,
    noise.map((bytes) => Buffer.concat([sound.subarray(0, 3), bytes])),
    noise.map((bytes) => Buffer.concat([sound.subarray(0, 10), bytes])),
    noise.map((bytes) => gzipSync(bytes)),
    fc.jsonValue().map((json) => fileOf(profile, json))
  );
  await fc.assert(
    fc.asyncProperty(anyFile, async (bytes) => {
      expect(['notBackup', 'damaged']).toContain(await inspectBackup(bytes));
    }),
    { seed: 1, numRuns: 600 }
  );
});
