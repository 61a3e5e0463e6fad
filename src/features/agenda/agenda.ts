import { startOfDay } from 'date-fns/startOfDay';
import { groupBy, sortBy } from 'es-toolkit';
import type { Account } from '../accounts/account';
import { unusedSlots, type UnusedSlot } from '../accounts/slots';
import { HOUR } from '../time';
import { deadlinesOf, KIND_OF, NEVER_STARTED, type Deadline, type DeadlineFacts } from './deadline';
import type { AlertKind, Mute } from './kinds';
import { runsOf } from './runs';

const MERGED_WITHIN = HOUR;

export interface AgendaFacts extends DeadlineFacts {
  accounts: readonly Account[];
  mutes: readonly Mute[];
}

/** One kind of thing that waits for one owner. A badge counts these. */
export type Alert = { ownerId: number; since: number | null } & (
  ({ topic: 'queue' } & UnusedSlot) | { topic: 'extractor' | 'job'; deadlines: Deadline[] }
);

export interface Agenda {
  /** Whoever has most waiting comes first, then whoever has waited longest. */
  waiting: { ownerId: number; alerts: Alert[] }[];
  /** All that are not muted, past and future, soonest first. */
  deadlines: Deadline[];
}

function trainingAlert(slot: UnusedSlot): Alert {
  const since = slot.training.state === 'paused' ? null : slot.training.stoppedAt;
  return { ...slot, topic: 'queue', ownerId: slot.character.id, since };
}

function alertsAbout(topic: 'extractor' | 'job', passed: readonly Deadline[]): Alert[] {
  const byOwner = groupBy(
    passed.filter((each) => each.topic === topic),
    ({ ownerId }) => ownerId
  );
  return Object.entries(byOwner).map(([ownerId, deadlines]) => ({
    topic,
    deadlines,
    ownerId: Number(ownerId),
    since: deadlines.find(({ at }) => at !== NEVER_STARTED)?.at ?? null,
  }));
}

/** The one source of the Agenda, the badges and the notifications. */
export function agendaOf(facts: AgendaFacts, now: number): Agenda {
  const mutes = groupBy(facts.mutes, ({ ownerId }) => ownerId);
  const wants = (ownerId: number, kind: AlertKind) =>
    !mutes[ownerId]?.some((mute) => mute.kind === kind);

  const deadlines = deadlinesOf(facts).filter((each) => wants(each.ownerId, KIND_OF[each.topic]));
  const passed = deadlines.filter(({ at }) => at <= now);
  const slots = unusedSlots(facts.roster, facts.accounts, (id) => wants(id, 'training'), now);
  const byOwner = groupBy(
    [
      ...slots.map(trainingAlert),
      ...alertsAbout('extractor', passed),
      ...alertsAbout('job', passed),
    ],
    ({ ownerId }) => ownerId
  );
  const waiting = sortBy(
    Object.entries(byOwner).map(([ownerId, alerts]) => ({ ownerId: Number(ownerId), alerts })),
    [
      ({ alerts }) => -alerts.length,
      ({ alerts }) => Math.min(...alerts.map(({ since }) => since ?? now)),
    ]
  );
  return { waiting, deadlines };
}

/** Deadlines by local day, with like ones that fall close together merged. */
export function daysOf(deadlines: readonly Deadline[]) {
  const byDay = groupBy(deadlines, ({ at }) => startOfDay(at).getTime());
  const days = Object.entries(byDay).map(([day, ofDay]) => {
    const events = Object.values(groupBy(ofDay, ({ topic }) => topic)).flatMap((alike) =>
      runsOf(alike, (each, first) => each.at - first.at <= MERGED_WITHIN)
    );
    return { day: Number(day), events: sortBy(events, [([first]) => first.at]) };
  });
  return sortBy(days, ['day']);
}
