import { MOST_CHARACTERS, type RosterCharacter } from '@/features/roster/character';
import { upsertRows } from './bulk';
import { forgiveRefusal } from './directors';
import { deleteOwner } from './owners';
import { forgiveFailures } from './sync/sectionStatuses';
import type { Db } from './tables';
import { readQueues } from './training';

/** Every character, in the player's own order. */
export async function readRoster(db: Db): Promise<RosterCharacter[]> {
  const [queues, characters] = await Promise.all([
    readQueues(db),
    db
      .selectFrom('characters')
      .innerJoin('owners', 'owners.id', 'characters.id')
      .leftJoin('skillTotals', 'skillTotals.characterId', 'characters.id')
      .leftJoin('walletBalances', 'walletBalances.ownerId', 'characters.id')
      .leftJoin('affiliations', 'affiliations.characterId', 'characters.id')
      .leftJoin('corporationProfiles as corporation', 'corporation.id', 'corporationId')
      .select(['characters.id', 'owners.name', 'isSignedOut', 'isQueueKnown', 'trainingEndsAt'])
      .select(['totalSp as reportedSp', 'unallocatedSp', 'balance as wallet'])
      .select([
        'corporationId',
        'corporation.name as corporationName',
        'ticker as corporationTicker',
      ])
      .orderBy('sortIndex')
      .execute(),
  ]);
  return characters.map((character) => ({ ...character, queue: queues[character.id] ?? [] }));
}

export async function listCharacterIds(db: Db): Promise<number[]> {
  return (await db.selectFrom('characters').select('id').execute()).map(({ id }) => id);
}

export interface SignedInCharacter {
  characterId: number;
  name: string;
  ownerHash: string;
  scopes: string[];
}

/** Adds a character to the roster, or renews one that is on it. Use in a transaction. */
export async function enrolCharacter(
  db: Db,
  { characterId: id, name, ownerHash, scopes }: SignedInCharacter
): Promise<'added' | 'renewed' | 'rosterFull'> {
  const roster = await db
    .selectFrom('characters')
    .select(['id', 'ownerHash', 'sortIndex'])
    .execute();
  const known = roster.find((character) => character.id === id);
  if (!known && roster.length >= MOST_CHARACTERS) return 'rosterFull';
  // What the last owner's sign-in fetched is not the new owner's to see.
  if (known && known.ownerHash !== ownerHash) await deleteOwner(db, id);

  const sortIndex = known?.sortIndex ?? Math.max(-1, ...roster.map((each) => each.sortIndex)) + 1;
  const character = { id, ownerHash, scopes: scopes.join(' '), sortIndex, isSignedOut: false };
  await upsertRows(db, 'owners', ['id'], [{ id, kind: 'character', name }]);
  await upsertRows(db, 'characters', ['id'], [character]);
  await forgiveRefusal(db, id);
  await forgiveFailures(db, id);
  return known ? 'renewed' : 'added';
}

export async function markSignedOut(db: Db, id: number) {
  await db.updateTable('characters').set({ isSignedOut: true }).where('id', '=', id).execute();
}
