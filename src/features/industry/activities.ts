import { t } from '@/i18n';

export const SLOT_KINDS = ['manufacturing', 'science', 'reactions'] as const;
export type SlotKind = (typeof SLOT_KINDS)[number];

const ACTIVITIES = [
  { id: 1, name: 'manufacturing', slot: 'manufacturing' },
  { id: 3, name: 'timeResearch', slot: 'science' },
  { id: 4, name: 'materialResearch', slot: 'science' },
  { id: 5, name: 'copying', slot: 'science' },
  { id: 8, name: 'invention', slot: 'science' },
  { id: 9, name: 'reaction', slot: 'reactions' },
  { id: 11, name: 'reaction', slot: 'reactions' },
] as const;

const nameOf = (activityId: number) =>
  ACTIVITIES.find(({ id }) => id === activityId)?.name ?? 'other';

export const activityLabel = (activityId: number) => t(`industry.activities.${nameOf(activityId)}`);

export const makesCopies = (activityId: number) =>
  ['copying', 'invention'].includes(nameOf(activityId));

export function activityIdsOf(kind: SlotKind): number[] {
  return ACTIVITIES.filter(({ slot }) => slot === kind).map(({ id }) => id);
}
