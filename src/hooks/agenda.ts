import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useState } from 'react';
import { readAgendaFacts } from '@/db/agenda';
import { agendaOf, daysOf } from '@/features/agenda/agenda';
import { DAY } from '@/features/time';
import { derivedRead } from './derivedRead';
import { useRoster } from './roster';
import { useNow } from './useNow';
import { useRead } from './useRead';

const FIRST_DEADLINES = 300;

/** A time safely ahead of `now` that moves only once a day, so that a read can take it. */
export const beyondToday = (now: number) => startOfDay(now).getTime() + 2 * DAY;

/** What waits, and the days to come. A busy fleet's later days arrive with `loadMore`. */
export function useAgenda() {
  const roster = useRoster();
  const now = useNow();
  const [count, setCount] = useState(FIRST_DEADLINES);
  const read = useRead(readAgendaFacts, beyondToday(now), count);
  const facts = read.data;

  const agenda = useMemo(() => {
    if (!facts) return undefined;
    const { waiting, deadlines } = agendaOf({ ...facts, roster }, now);
    const coming = deadlines.filter(({ at }) => at > now && at <= (facts.horizon ?? Infinity));
    return { waiting, days: daysOf(coming), accounts: facts.accounts };
  }, [facts, roster, now]);

  return {
    ...derivedRead(agenda, read),
    now,
    loadMore() {
      if (facts?.horizon && !read.isOutdated) setCount(count * 2);
    },
  };
}
