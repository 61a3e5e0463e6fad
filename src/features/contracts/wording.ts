import { t } from '@/i18n';
import { formatShortDate, formatSpan } from '../format';
import { contractStateOf, type Contract } from './contract';

const KINDS = ['item_exchange', 'auction', 'courier', 'loan'] as const;

export function contractKindLabel(kind: string): string {
  return t(`contracts.kinds.${KINDS.find((known) => known === kind) ?? 'unknown'}`);
}

export function contractTitle({ title, kind }: Pick<Contract, 'title' | 'kind'>): string {
  return title ?? contractKindLabel(kind);
}

/** `3d 4h left`, `2h late`, or the day on which it ended. */
export function contractTiming(contract: Contract & { dueAt: number | null }, now: number): string {
  const { dueAt, completedAt, issuedAt } = contract;
  if (dueAt === null) return formatShortDate(completedAt ?? issuedAt, now);
  if (contractStateOf(contract, now) === 'expired') return formatShortDate(dueAt, now);
  const span = formatSpan(Math.abs(dueAt - now));
  return t(dueAt > now ? 'contracts.timeLeft' : 'contracts.timeOver', { span });
}
