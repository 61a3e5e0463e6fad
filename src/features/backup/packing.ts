import { attempt, delay } from 'es-toolkit';
import { DecodeUTF8, Gzip, strToU8 } from 'fflate';
import { createUnpacker, isGzip } from '../gzip';

const MEGABYTE = 1_000_000;
export const LARGEST_BACKUP_MEGABYTES = 100;
export const LARGEST_BACKUP = LARGEST_BACKUP_MEGABYTES * MEGABYTE;
const LARGEST_UNPACKED = 1000 * MEGABYTE;
const LONGEST_LINE = 30 * MEGABYTE;
const BYTES_PER_TURN = 16_384;

export type BackupFault = 'notBackup' | 'damaged' | 'newer' | 'tooLarge';

export class BackupRefused extends Error {
  constructor(readonly fault: BackupFault) {
    super(`The backup was refused: ${fault}.`);
  }
}

/** Writes values as gzipped lines of JSON. Refuses to make a file that could not be read back. */
export function createPacker(write: (bytes: Uint8Array) => void) {
  let packedSize = 0;
  let unpackedSize = 0;
  const gzip = new Gzip({ level: 3, mtime: 0 }, (bytes) => {
    packedSize += bytes.length;
    if (packedSize > LARGEST_BACKUP) throw new BackupRefused('tooLarge');
    write(bytes);
  });
  return {
    add(value: unknown) {
      const line = strToU8(`${JSON.stringify(value)}\n`);
      unpackedSize += line.length;
      if (line.length > LONGEST_LINE || unpackedSize > LARGEST_UNPACKED) {
        throw new BackupRefused('tooLarge');
      }
      gzip.push(line);
    },
    end: () => gzip.push(new Uint8Array(), true),
  };
}

/** Hands over the lines one by one. Damage may only show after the last of them. */
export async function unpackLines(bytes: Uint8Array, take: (line: string) => Promise<void>) {
  if (!isGzip(bytes)) throw new BackupRefused('notBackup');
  const lines: string[] = [];
  let unfinished = '';

  const decoder = new DecodeUTF8((text) => {
    const [rest = '', ...begun] = text.split('\n');
    lines.push(unfinished + rest, ...begun);
    unfinished = lines.pop() ?? '';
  });
  const { unpack, unpackedSize } = createUnpacker(bytes, (piece) => decoder.push(piece));

  for (let from = 0; from < bytes.length; from += BYTES_PER_TURN) {
    const [error] = attempt(() => unpack(from, from + BYTES_PER_TURN));
    const yieldsNothing = from > unpackedSize() + MEGABYTE;
    if (error || yieldsNothing || unfinished.length > LONGEST_LINE)
      throw new BackupRefused('damaged');
    if (unpackedSize() > LARGEST_UNPACKED) throw new BackupRefused('tooLarge');
    for (const line of lines.splice(0)) await take(line);
    // Lets the screen draw.
    await delay(0);
  }

  if (unfinished) await take(unfinished);
}
