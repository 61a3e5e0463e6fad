import { readBadgeFacts } from '@/db/agenda';
import { agendaOf } from '@/features/agenda/agenda';
import { beyondToday } from './agenda';
import { useRoster } from './roster';
import { useNow } from './useNow';
import { useRead } from './useRead';

function useWaiting() {
  const roster = useRoster();
  const now = useNow();
  const facts = useRead(readBadgeFacts, beyondToday(now)).data;
  return facts ? agendaOf({ ...facts, roster }, now).waiting : [];
}

/** How many kinds of thing wait for the player, by owner id. The roster never waits for it. */
export function useAlertCounts(): ReadonlyMap<number, number> {
  return new Map(useWaiting().map(({ ownerId, alerts }) => [ownerId, alerts.length]));
}

/** Those who are not training, less the muted and those whose account has no slot to spare. */
export function useNeedlesslyIdle() {
  return useWaiting()
    .flatMap(({ alerts }) => alerts)
    .flatMap((alert) => (alert.topic === 'queue' ? alert.character : []));
}
