import { asyncNoop, attempt, uniq } from 'es-toolkit';
import { MOST_CHARACTERS } from '../roster/character';
import {
  BACKUP_VERSION,
  historyPageSchema,
  ownerOf,
  profileSchema,
  stampSchema,
  type HistoryKind,
  type HistoryPage,
  type OwnedRow,
  type Profile,
} from './format';
import { BackupRefused, unpackLines, type BackupFault } from './packing';

/** A file that has been read to its end and found sound. */
export interface Backup {
  bytes: Uint8Array;
  profile: Profile;
  rowCounts: Record<HistoryKind, number>;
}

const jsonOf = (line: string) => attempt((): unknown => JSON.parse(line))[1];

function belongsTo({ characters, directors }: Profile) {
  const characterIds = new Set(characters.map(({ id }) => id));
  const ownerIds = new Set([...characterIds, ...directors.map((each) => each.corporationId)]);
  return (row: OwnedRow) => ('ownerId' in row ? ownerIds : characterIds).has(ownerOf(row));
}

function holdsTogether(profile: Profile) {
  const { characters, directors, accounts, mutedAlerts, chosenClones, skillFarms } = profile;
  const corporationIds = uniq(directors.map(({ corporationId }) => corporationId));
  const ownerIds = [...characters.map(({ id }) => id), ...corporationIds];
  const members = accounts.flatMap((each) => each.memberIds.map((id) => ({ characterId: id })));
  const rows = [...directors, ...members, ...mutedAlerts, ...chosenClones, ...skillFarms];
  return uniq(ownerIds).length === ownerIds.length && rows.every(belongsTo(profile));
}

function profileOf(json: unknown): Profile {
  const stamp = stampSchema.safeParse(json).data;
  if (!stamp) throw new BackupRefused('notBackup');
  if (stamp.version > BACKUP_VERSION) throw new BackupRefused('newer');
  const profile = profileSchema.safeParse(json).data;
  if (!profile || !holdsTogether(profile)) throw new BackupRefused('damaged');
  return profile;
}

/** Checks each line and hands over the history, never holding more than a page of it. */
export async function readBackup(bytes: Uint8Array, take: (page: HistoryPage) => unknown) {
  let profile: Profile | undefined;
  await unpackLines(bytes, async (line) => {
    if (!profile) {
      profile = profileOf(jsonOf(line));
      return;
    }
    const page = historyPageSchema.safeParse(jsonOf(line)).data;
    if (!page?.rows.every(belongsTo(profile))) throw new BackupRefused('damaged');
    await take(page);
  });
  if (!profile) throw new BackupRefused('notBackup');
  return profile;
}

/** What a file holds, or why it cannot be restored. */
export async function inspectBackup(bytes: Uint8Array): Promise<Backup | BackupFault> {
  const rowCounts = { wealth: 0, journal: 0, transactions: 0, mining: 0 };
  try {
    // The checksum goes first, or damage to the first line would pass for another kind of file.
    await unpackLines(bytes, asyncNoop);
    const profile = await readBackup(
      bytes,
      (page) => (rowCounts[page.history] += page.rows.length)
    );
    return { bytes, profile, rowCounts };
  } catch (error) {
    if (error instanceof BackupRefused) return error.fault;
    throw error;
  }
}

/** The file's characters that are not on the roster: those it has room for, and the others. */
export function newcomersIn({ characters }: Profile, rosterIds: readonly number[]) {
  const newcomers = characters.filter(({ id }) => !rosterIds.includes(id));
  const room = MOST_CHARACTERS - rosterIds.length;
  return { admitted: newcomers.slice(0, room), leftOut: newcomers.slice(room) };
}
