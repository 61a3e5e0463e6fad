import { gzipSync } from 'node:zlib';
import { textOfFile } from '@/features/planImport/fileText';
import { MOST_BYTES } from '@/features/planImport/reading';
import { named } from '../skills/fixtures';
import { read, readFile, reasons } from './setUp';

const PLAN = [
  '\ufeff<?xml version="1.0" encoding="utf-8"?>',
  '<plan name="Guns &amp; grid">',
  '  <entry skillID="3413" skill="Engineering" level="2" type="Planned">',
  '    <notes>Renamed long ago</notes>',
  '  </entry>',
  '  <entry skillID="999999" skill="Time Travel" level="1" type="Planned" />',
  '  <entry skillID="3300" skill="Gunnery" level="7" type="Planned" />',
  '  <entry skillID="3300" skill="Gunnery" level="1" type="Prerequisite" />',
  '</plan>',
].join('\r\n');

test.each([
  ['.xml', Buffer.from(PLAN)],
  ['.emp', gzipSync(PLAN)],
])('an %s file is read by skill id', async (_, bytes) => {
  const draft = await readFile(bytes);
  expect(draft.name).toBe('Guns & grid');
  expect(named(draft.skills)).toEqual(['Power Grid Management II', 'Gunnery I']);
  expect(reasons(draft)).toEqual([
    [6, 'unknownSkill'],
    [7, 'badLevel'],
  ]);
  expect(draft.unread[0].text).toBe('Time Travel 1');
});

test('text around the XML is reported by its own line numbers', async () => {
  const { unread } = await read('For recruits', PLAN, 'Fly safe');
  expect(unread.map(({ number }) => number)).toEqual([1, 7, 8, 11]);
});

test('entities are never expanded', async () => {
  const draft = await read(
    '<!DOCTYPE plan [<!ENTITY lots "laugh laugh laugh">]>',
    '<plan name="&lots;"><entry skillID="3300" level="1"/></plan>'
  );
  expect(draft.name).toBe('&lots;');
});

test.each([
  ['XML cut short', Buffer.from(PLAN.replace('</plan>', '')), 'damaged'],
  ['an entry left open', Buffer.from(PLAN.replace('</entry>', '')), 'damaged'],
  ['gzip cut short', gzipSync(PLAN).subarray(0, 120), 'damaged'],
  ['gzip that holds only padding', Buffer.concat(Array(9000).fill(gzipSync(''))), 'damaged'],
  ['other XML', Buffer.from('<?xml version="1.0"?><fittings/>'), 'notAPlan'],
  ['endless entries', Buffer.from(`<plan>${'<entry/>'.repeat(50_000)}</plan>`), 'tooManyEntries'],
  ['UTF-16', Buffer.from('Gunnery 5', 'utf16le'), 'notText'],
  ['one byte too many, unpacked', gzipSync(' '.repeat(MOST_BYTES + 1)), 'tooLarge'],
  // Unpacking to the end would find the damage instead.
  ['a bomb, before its end', gzipSync(Buffer.alloc(10 * MOST_BYTES)).subarray(0, -99), 'tooLarge'],
])('refuses %s', async (_, bytes, refusal) => {
  expect(await readFile(bytes)).toEqual({ refusal });
});

test('too large a file is not even opened', async () => {
  const file = { size: MOST_BYTES + 1, read: jest.fn() };
  expect(await textOfFile(file)).toEqual({ refusal: 'tooLarge' });
  expect(file.read).not.toHaveBeenCalled();
});
