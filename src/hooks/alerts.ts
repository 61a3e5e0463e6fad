import { useMemo } from 'react';
import { readBadgeFacts } from '@/db/agenda';
import { agendaOf } from '@/features/agenda/agenda';
import { beyondToday } from './agenda';
import { useRoster } from './roster';
import { useNow } from './useNow';
import { useRead } from './useRead';

/** How many kinds of thing wait for the player, by owner id. The roster never waits for it. */
export function useAlertCounts(): ReadonlyMap<number, number> {
  const roster = useRoster();
  const now = useNow();
  const facts = useRead(readBadgeFacts, beyondToday(now)).data;
  return useMemo(() => {
    const waiting = facts ? agendaOf({ ...facts, roster }, now).waiting : [];
    return new Map(waiting.map(({ ownerId, alerts }) => [ownerId, alerts.length]));
  }, [facts, roster, now]);
}
