import { sql } from 'kysely';
import type { Account } from '@/features/accounts/account';
import type { AlertKind, Mute } from '@/features/agenda/kinds';
import { insertRows, upsertRows } from './bulk';
import type { Db } from './tables';

const members = sql<string>`(select json_group_array(characterId) from accountMembers
  where accountId = accounts.id)`;

/** In the order they were made. */
export async function listAccounts(db: Db): Promise<Account[]> {
  const rows = await db
    .selectFrom('accounts')
    .selectAll()
    .select(members.as('memberIds'))
    .orderBy(sql`rowid`)
    .execute();
  return rows.map((row) => ({ ...row, memberIds: JSON.parse(row.memberIds) as number[] }));
}

export async function createAccount(db: Db, { memberIds, ...account }: Account) {
  await db.insertInto('accounts').values(account).execute();
  for (const characterId of memberIds) await moveToAccount(db, characterId, account.id);
}

export async function changeAccount(
  db: Db,
  id: string,
  change: Partial<Pick<Account, 'name' | 'trainingSlots'>>
) {
  await db.updateTable('accounts').set(change).where('id', '=', id).execute();
}

export async function deleteAccount(db: Db, id: string) {
  await db.deleteFrom('accounts').where('id', '=', id).execute();
}

/** Null takes the character off its account. */
export async function moveToAccount(db: Db, characterId: number, accountId: string | null) {
  if (accountId)
    await upsertRows(db, 'accountMembers', ['characterId'], [{ characterId, accountId }]);
  else await db.deleteFrom('accountMembers').where('characterId', '=', characterId).execute();
}

export function listMutes(db: Db): Promise<Mute[]> {
  return db.selectFrom('mutedAlerts').selectAll().execute();
}

export async function setMuted(db: Db, ownerId: number, kind: AlertKind, isMuted: boolean) {
  if (isMuted) await insertRows(db, 'mutedAlerts', [{ ownerId, kind }]);
  else
    await db
      .deleteFrom('mutedAlerts')
      .where((where) => where.and({ ownerId, kind }))
      .execute();
}
