import { stowageLabel } from '@/features/assets/wording';
import { amountCell, BYTE_ORDER_MARK, csvLines, timeCell, type Cell } from '@/features/csv/sheet';
import { partyLabel, placeLabel, typeLabel } from '@/features/names';
import { divisionLabel, kindLabel } from '@/features/wallet/wording';
import { t } from '@/i18n';
import type { csv } from '@/i18n/en/csv';
import { listOwners } from '../owners';
import type { PageTaker } from '../paging';
import type { Db } from '../tables';
import { listJournal } from '../wallet/journal';
import { listTransactions } from '../wallet/transactions';
import { assetPages, ledgerPages, miningPages } from './pages';

type Heading = keyof typeof csv.headings;

export type SheetWriter<Filter> = (
  db: Db,
  filter: Filter,
  write: (text: string) => void
) => Promise<void>;

/** Every sheet starts with its rows' owner. */
function sheetOf<Filter, Row extends { ownerId: number }>(
  eachPage: (db: Db, filter: Filter, take: PageTaker<Row>) => Promise<void>,
  columns: Partial<Record<Heading, (row: Row) => Cell>>
): SheetWriter<Filter> {
  const headings = ['owner', ...Object.keys(columns)] as Heading[];
  const cells = Object.values(columns);
  return async (db, filter, write) => {
    const names = new Map((await listOwners(db)).map(({ id, name }) => [id, name]));
    const lineOf = (row: Row) => [
      partyLabel(names.get(row.ownerId)),
      ...cells.map((of) => of(row)),
    ];
    write(BYTE_ORDER_MARK + csvLines([headings.map((each) => t(`csv.headings.${each}`))]));
    await eachPage(db, filter, (rows) => {
      if (rows.length > 0) write(csvLines(rows.map(lineOf)));
    });
  };
}

const journalPages = ledgerPages('journalEntries', listJournal);
const transactionPages = ledgerPages('marketTransactions', listTransactions);

const yesOrNo = (flag: 0 | 1) => t(flag ? 'csv.yes' : 'csv.no');

const writers = {
  assets: sheetOf(assetPages, {
    item: (row) => typeLabel(row.typeName),
    ownName: (row) => row.ownName,
    quantity: (row) => row.quantity,
    value: (row) => amountCell(row.value),
    place: placeLabel,
    stowage: stowageLabel,
    isCopy: (row) => yesOrNo(row.isCopy),
  }),
  journal: sheetOf(journalPages, {
    time: (row) => timeCell(row.at),
    division: (row) => divisionLabel(row.division, row.divisionName),
    kind: (row) => kindLabel(row.kind),
    amount: (row) => amountCell(row.amount),
    balance: (row) => amountCell(row.balance),
    description: (row) => row.description,
    reason: (row) => row.reason,
    isTransfer: (row) => yesOrNo(row.isTransfer),
  }),
  transactions: sheetOf(transactionPages, {
    time: (row) => timeCell(row.at),
    division: (row) => divisionLabel(row.division, row.divisionName),
    side: (row) => t(row.isBuy ? 'wallet.sides.bought' : 'wallet.sides.sold'),
    item: (row) => typeLabel(row.typeName),
    quantity: (row) => row.quantity,
    unitPrice: (row) => amountCell(row.unitPrice),
    amount: (row) => amountCell(row.quantity * row.unitPrice * (row.isBuy ? -1 : 1)),
    client: (row) => partyLabel(row.clientName),
    place: placeLabel,
  }),
  mining: sheetOf(miningPages, {
    day: (row) => row.day,
    system: (row) => placeLabel({ placeId: row.systemId, placeName: row.systemName }),
    ore: (row) => typeLabel(row.oreName),
    quantity: (row) => row.quantity,
    volume: (row) => amountCell(row.volume),
    value: (row) => amountCell(row.value),
  }),
};

export type SheetName = keyof typeof writers;
export type SheetFilters = { [Name in SheetName]: Parameters<(typeof writers)[Name]>[1] };

export const sheets: { [Name in SheetName]: SheetWriter<SheetFilters[Name]> } = writers;
