import { TYPE } from '@/features/gameData/ids';
import { ASSET_SAFETY_ID } from '@/features/ids';

const isGoods = (item) => item.type_id !== TYPE.office && item.location_id !== ASSET_SAFETY_ID;

const sorted = (values) => values.map(String).sort();

const idsIn = (table, column, owner = 'ownerId') =>
  `select ${column} as value from ${table} where ${owner} = ?1`;

/** Sections that are replaced whole: what the game has for an owner, and what the device has. */
export const WHOLE = {
  assets: {
    inWorld: ({ assets, ship }) =>
      assets
        .filter((item) => item.item_id !== ship?.ship_item_id && isGoods(item))
        .map((item) => item.item_id),
    stored: `select itemId as value from assets
      join hangars on hangars.id = hangarId join inventories on inventories.id = inventoryId
      where isShown and ownerId = ?1 and itemId is not ?2`,
    alsoBinds: ({ ship }) => [ship?.ship_item_id ?? null],
  },
  skills: {
    inWorld: ({ skills }) =>
      skills ? [skills.total_sp, ...skills.skills.map((skill) => skill.skillpoints_in_skill)] : [],
    stored: `${idsIn('skillTotals', 'totalSp', 'characterId')} union all ${idsIn('skillLevels', 'sp', 'characterId')}`,
  },
  queue: {
    inWorld: ({ skillqueue = [] }) => skillqueue.map((entry) => entry.skill_id),
    stored: idsIn('queueEntries', 'skillId', 'characterId'),
  },
  balances: {
    inWorld: ({ wallet, wallets = [{ balance: wallet }] }) =>
      wallets.map(({ balance }) => Math.round(balance * 100)),
    stored: idsIn('walletBalances', 'round(balance * 100)'),
  },
  orders: {
    inWorld: ({ orders }) => orders.map((order) => order.order_id),
    stored: `${idsIn('marketOrders', 'orderId')} and not isClosed`,
  },
  contracts: {
    inWorld: ({ contracts }) => contracts.map((contract) => contract.contract_id),
    stored: idsIn('contracts', 'contractId'),
  },
  jobs: {
    inWorld: ({ jobs }) =>
      jobs
        .filter(({ status }) => ['active', 'paused', 'ready'].includes(status))
        .map((job) => job.job_id),
    stored: idsIn('industryJobs', 'jobId'),
  },
  colonies: {
    inWorld: ({ planets = [] }) => planets.map((colony) => colony.planet_id),
    stored: idsIn('colonies', 'planetId', 'characterId'),
  },
};

/** Rows that outlive the game's 30 days, and so become the player's own. */
export const KEPT = {
  journal: {
    inWorld: ({ journal, journals }) =>
      (journal ?? Object.values(journals).flat()).map(({ id }) => id),
    stored: idsIn('journalEntries', 'entryId'),
  },
  transactions: {
    inWorld: ({ transactions }) =>
      Object.values(transactions)
        .flat()
        .map((row) => row.transaction_id),
    stored: idsIn('marketTransactions', 'transactionId'),
  },
  mining: {
    inWorld: ({ mining = [] }) =>
      mining.map((row) => `${row.date}${row.solar_system_id}${row.type_id}`),
    stored: idsIn('miningEntries', 'day || systemId || typeId', 'characterId'),
  },
  killmails: {
    inWorld: ({ recentKillmailIds = [], killboardIds = [] }) => [
      ...recentKillmailIds,
      ...killboardIds,
    ],
    stored: idsIn('killmailLinks natural join killmailDetails', 'killmailId', 'characterId'),
  },
  wealthHistory: { inWorld: () => [], stored: idsIn('wealthSnapshots', 'day') },
};

export const inWorld = (holding, owner) => sorted(holding.inWorld(owner));

export async function onDevice(holding, owner, device) {
  const rows = await device.query(holding.stored, owner.id, ...(holding.alsoBinds?.(owner) ?? []));
  return sorted(rows.map(({ value }) => value));
}
