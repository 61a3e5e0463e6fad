import { omit } from 'es-toolkit';
import type { HistoryPage } from '@/features/backup/format';
import { listAccounts, listMutes } from '../accounts';
import { eachPageByKey } from '../paging';
import { readPlans } from '../plans';
import type { Db } from '../tables';

export async function collectProfile(db: Db) {
  return {
    characters: await db
      .selectFrom('characters')
      .innerJoin('owners', 'owners.id', 'characters.id')
      .select(['owners.id', 'name', 'ownerHash', 'scopes', 'trainingEndsAt'])
      .orderBy('sortIndex')
      .execute(),
    directors: await db
      .selectFrom('directors')
      .innerJoin('owners', 'owners.id', 'corporationId')
      .select(['characterId', 'corporationId', 'name as corporationName'])
      .execute(),
    accounts: await listAccounts(db),
    mutedAlerts: await listMutes(db),
    chosenClones: await db.selectFrom('chosenClones').selectAll().execute(),
    skillFarms: await db.selectFrom('skillFarms').selectAll().execute(),
    plans: await readPlans(db),
  };
}

export async function collectHistory(db: Db, take: (page: HistoryPage) => void) {
  await eachPageByKey(db.selectFrom('wealthSnapshots').selectAll(), ['ownerId', 'day'], (rows) =>
    take({ history: 'wealth', rows })
  );
  await eachPageByKey(
    db.selectFrom('journalEntries').selectAll(),
    ['ownerId', 'at', 'entryId', 'division', 'kind', 'change'],
    (rows) =>
      take({ history: 'journal', rows: rows.map((row) => omit(row, ['change', 'mayBeTransfer'])) })
  );
  await eachPageByKey(
    db.selectFrom('marketTransactions').selectAll(),
    ['ownerId', 'at', 'transactionId', 'division'],
    (rows) => take({ history: 'transactions', rows })
  );
  await eachPageByKey(
    db.selectFrom('miningEntries').selectAll(),
    ['characterId', 'day', 'systemId', 'typeId'],
    (rows) => take({ history: 'mining', rows })
  );
}
