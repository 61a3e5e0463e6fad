import { isSameDay } from 'date-fns/isSameDay';
import { sumBy } from 'es-toolkit';
import { latestPassed } from '../deadlines';
import { DAY } from '../time';

export interface Contract {
  contractId: number;
  /** The game's `type`. */
  kind: string;
  status: string;
  title: string | null;
  issuerId: number;
  /** The issuer's corporation, when it was issued on that corporation's behalf. */
  forCorporationId: number | null;
  assigneeId: number | null;
  acceptorId: number | null;
  startId: number | null;
  endId: number | null;
  price: number;
  reward: number;
  collateral: number;
  buyout: number;
  volume: number;
  daysToComplete: number;
  issuedAt: number;
  expiresAt: number;
  acceptedAt: number | null;
  completedAt: number | null;
}

const ENDINGS = ['finished', 'cancelled', 'rejected', 'failed', 'deleted', 'reversed'] as const;

export type ContractState =
  'outstanding' | 'expired' | 'inProgress' | 'overdue' | 'unknown' | (typeof ENDINGS)[number];

interface Timed {
  status: string;
  dueAt: number | null;
}

/** When an offer runs out, or a courier must deliver. Null once the contract has ended. */
export function deadlineOf({ status, expiresAt, acceptedAt, daysToComplete }: Contract) {
  if (status === 'outstanding') return expiresAt;
  if (status !== 'in_progress') return null;
  return acceptedAt !== null && daysToComplete > 0 ? acceptedAt + daysToComplete * DAY : expiresAt;
}

/** The game leaves a contract outstanding, or in progress, past its deadline. */
export function contractStateOf({ status, dueAt }: Timed, now: number): ContractState {
  const isLate = dueAt !== null && dueAt <= now;
  if (status === 'outstanding') return isLate ? 'expired' : 'outstanding';
  if (status === 'in_progress') return isLate ? 'overdue' : 'inProgress';
  return ENDINGS.find((ending) => status.startsWith(ending)) ?? 'unknown';
}

type Live = Pick<Contract, 'status' | 'price' | 'reward' | 'collateral'> & { dueAt: number };

export type ContractTotals = ReturnType<typeof contractTotalsOf>;

export function contractTotalsOf(live: readonly Live[], now: number) {
  const open = live.filter((contract) => contractStateOf(contract, now) !== 'expired');
  const deadlines = live.map(({ dueAt }) => dueAt);
  return {
    open: open.length,
    overdue: open.filter(({ dueAt }) => dueAt <= now).length,
    dueToday: open.filter(({ dueAt }) => dueAt > now && isSameDay(dueAt, now)).length,
    value: sumBy(open, ({ price, reward }) => price + reward),
    collateral: sumBy(open, ({ collateral }) => collateral),
    asOf: latestPassed(deadlines, now),
  };
}
