import { accountNameProblem, accountOf, nextAccountName } from '@/features/accounts/account';
import { ownerOf, type HistoryPage, type OwnedRow, type Profile } from '@/features/backup/format';
import { newcomersIn, readBackup, type Backup } from '@/features/backup/reading';
import { createAccount, listAccounts, moveToAccount } from '../accounts';
import { insertRows } from '../bulk';
import { storeMining } from '../mining';
import { mentionOwnRows } from '../names/ownMentions';
import { listOwners } from '../owners';
import { insertPlan, readPlans } from '../plans';
import { listCharacterIds } from '../roster';
import { saveRosterOrder } from '../rosterOrder';
import type { Db } from '../tables';
import { storeJournal, storeTransactions } from '../wallet/store';

type OwnersHere = ReadonlySet<number>;

const ofOwners = <Row extends OwnedRow>(here: OwnersHere, rows: Row[]) =>
  rows.filter((row) => here.has(ownerOf(row)));

async function mergeCharacters(tx: Db, profile: Profile) {
  const { admitted } = newcomersIn(profile, await listCharacterIds(tx));
  for (const { name, ...character } of admitted) {
    await insertRows(tx, 'owners', [{ id: character.id, kind: 'character', name }]);
    await insertRows(tx, 'characters', [{ ...character, sortIndex: 0, isSignedOut: true }]);
  }
  await saveRosterOrder(
    tx,
    profile.characters.map(({ id }) => id)
  );
}

async function mergeDirectors(tx: Db, { directors }: Profile) {
  const unlinked = await tx
    .selectFrom('characters')
    .select('id')
    .where('id', 'not in', tx.selectFrom('directors').select('characterId'))
    .execute();
  const links = ofOwners(new Set(unlinked.map(({ id }) => id)), directors);
  for (const { corporationName: name, ...link } of links) {
    await insertRows(tx, 'owners', [{ id: link.corporationId, kind: 'corporation', name }]);
    await insertRows(tx, 'directors', [link]);
  }
}

async function mergeAccounts(tx: Db, { accounts }: Profile, here: OwnersHere) {
  for (const account of accounts) {
    const held = await listAccounts(tx);
    const memberIds = account.memberIds.filter((id) => here.has(id) && !accountOf(held, id));
    if (held.some(({ id }) => id === account.id)) {
      for (const memberId of memberIds) await moveToAccount(tx, memberId, account.id);
    } else if (memberIds.length > 0 || account.memberIds.length === 0) {
      const name = accountNameProblem(account.name, held) ? nextAccountName(held) : account.name;
      await createAccount(tx, { ...account, name, memberIds });
    }
  }
}

async function mergePlans(tx: Db, { plans }: Profile) {
  const characterIds = await listCharacterIds(tx);
  for (const plan of plans) {
    const [held] = await readPlans(tx, plan.id);
    const characterId = characterIds.find((id) => id === plan.characterId) ?? null;
    if (!held) await insertPlan(tx, { ...plan, characterId });
  }
}

function mergeHistory(tx: Db, { history, rows }: HistoryPage, here: OwnersHere) {
  switch (history) {
    case 'wealth':
      return insertRows(tx, 'wealthSnapshots', ofOwners(here, rows));
    case 'journal':
      return storeJournal(tx, ofOwners(here, rows));
    case 'transactions':
      return storeTransactions(tx, ofOwners(here, rows));
    case 'mining':
      return storeMining(tx, ofOwners(here, rows), { keepsHeld: true });
  }
}

/** Adds what the device lacks. Where both have a row, the device's stays. Use in a transaction. */
export async function mergeBackup(tx: Db, { bytes, profile }: Backup) {
  await mergeCharacters(tx, profile);
  await mergeDirectors(tx, profile);
  const here = new Set((await listOwners(tx)).map(({ id }) => id));
  await mergeAccounts(tx, profile, here);
  await mergePlans(tx, profile);
  await insertRows(tx, 'mutedAlerts', ofOwners(here, profile.mutedAlerts));
  await insertRows(tx, 'chosenClones', ofOwners(here, profile.chosenClones));
  await insertRows(tx, 'skillFarms', ofOwners(here, profile.skillFarms));
  await readBackup(bytes, (page) => mergeHistory(tx, page, here));
  await mentionOwnRows(tx);
}
