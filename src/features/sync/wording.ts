import { t } from '@/i18n';
import { formatAgo, joinFacts } from '../format';
import type { Freshness } from './freshness';
import type { Problem } from './problems';

export function causeOf({
  problem,
  httpStatus,
}: {
  problem: Problem | null;
  httpStatus: number | null;
}) {
  if (!problem) return '';
  const words = t(`sync.problems.${problem}`);
  const isStatusTelling = httpStatus !== null && (problem === 'server' || problem === 'rejected');
  return isStatusTelling
    ? t('sync.problemWithStatus', { problem: words, status: httpStatus })
    : words;
}

/** `Last updated 2 min ago · 28 of 30 current` */
export function freshnessLine(freshness: Freshness, isSyncing: boolean, now: number): string {
  const { updatedAt, currentOwners: current, owners: total } = freshness;
  if (total === 0) return '';
  if (updatedAt === null) return t(isSyncing ? 'sync.updating' : 'sync.neverUpdated');
  return joinFacts(
    t('sync.lastUpdated', { when: formatAgo(updatedAt, now) }),
    total > 1 && current < total && t('sync.someCurrent', { current, total })
  );
}
