import type { Corporation } from '../types';
import { CAREERS } from './careers';
import type { Context } from './context';
import { GOODS } from './goods';
import { openLedger, settle, type Ledger } from './ledger';
import { dailyBusiness, transfer } from './payments';
import { STATION } from './places';
import type { Member } from './profile';

/** The corporation's divisions in use, from the first. */
const DIVISIONS: Pick<Ledger, 'habits' | 'room' | 'balance'>[] = [
  {
    habits: {
      journal: ['memberTax', 'memberTax', 'memberTax', 'memberTax', 'sale', 'officeRent'],
      goods: [GOODS.materials],
      turnover: 2e9,
    },
    room: 50,
    balance: 9.2e9,
  },
  { habits: CAREERS.industrialist, room: 70, balance: 2.7e9 },
  {
    habits: { journal: ['purchase', 'insurance'], goods: [GOODS.fleetStock], turnover: 1e9 },
    room: 20,
    balance: 1.1e9,
  },
];

/** Gives every wallet a balance, and the 30 days of journal and transactions that led to it. */
export function addWallets(context: Context, members: Member[], corporation: Corporation) {
  const { random } = context;
  const personal = members.map(({ profile, pilot }) => ({
    pilot,
    isDirector: profile.isDirector,
    ledger: openLedger({
      owner: profile,
      home: profile.home,
      habits: profile.career,
      room: profile.amounts.journalRows ?? 0,
      balance: random.around(profile.wallet, 1.05),
    }),
  }));
  const divisions = DIVISIONS.map((division) =>
    openLedger({
      ...division,
      owner: corporation,
      home: STATION.stacmon,
      balance: random.around(division.balance, 1.05),
    })
  );

  const between = (from?: Ledger, to?: Ledger) => (from && to ? transfer(context, from, to) : []);
  const transfers = [
    ...between(divisions[0], divisions[2]),
    ...personal.flatMap(({ ledger, isDirector }, index) => [
      ...between(ledger, personal[index - 1]?.ledger),
      ...(isDirector ? [...between(ledger, divisions[0]), ...between(divisions[2], ledger)] : []),
    ]),
  ];
  const ledgers = [...personal.map(({ ledger }) => ledger), ...divisions];
  const business = ledgers.flatMap((ledger) => dailyBusiness(context, ledger));
  settle(context, ledgers, [...transfers, ...business]);

  for (const { pilot, ledger } of personal) {
    pilot.wallet = ledger.balance;
    pilot.journal = ledger.journal;
    pilot.transactions = ledger.transactions.map((row) => ({ is_personal: true, ...row }));
  }
  for (const [index, { balance, journal, transactions }] of divisions.entries()) {
    const division = index + 1;
    corporation.wallets[index] = { division, balance };
    corporation.journals[division] = journal;
    corporation.transactions[division] = transactions;
  }
}
