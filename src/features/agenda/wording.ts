import { uniq } from 'es-toolkit';
import { t } from '@/i18n';
import type { UnusedSlot } from '../accounts/slots';
import { formatCount, formatList, formatSp, joinFacts } from '../format';
import { partyLabel } from '../names';
import type { Owner } from '../owners';
import { HOUR } from '../time';
import { spPerHour } from '../training/queue';
import type { Alert } from './agenda';
import { KIND_OF, type Deadline, type Topic } from './deadline';
import type { AlertKind } from './kinds';

const SCREENS: Record<AlertKind, string> = {
  training: '/stats/training',
  jobs: '/stats/industry',
  extractors: '/stats/planets',
  orders: '/stats/orders',
  contracts: '/stats/contracts',
};

export type OwnerNames = ReadonlyMap<number, Pick<Owner, 'name'>>;
type Owned = Pick<Deadline, 'ownerId'>;

const ownerIdsOf = (things: readonly Owned[]) => uniq(things.map(({ ownerId }) => ownerId));

function subjectsOf(deadlines: readonly Deadline[], shown: number) {
  return formatList(uniq(deadlines.map(({ subject }) => subject())), shown);
}

/** The screen that shows these things, narrowed to their owners. */
export function linkTo(topic: Topic, things: readonly Owned[]): string {
  const ownerIds = ownerIdsOf(things);
  if (topic === 'queue' && ownerIds.length === 1) return `/character/${ownerIds[0]}/queue`;
  return `${SCREENS[KIND_OF[topic]]}?owner=${ownerIds.join(',')}`;
}

/** `12 extractors stop`, or `12 extractors stopped`. */
export function headline(tense: 'coming' | 'passed', topic: Topic, count: number): string {
  return t(`agenda.${tense}.${topic}`, { count, number: formatCount(count) });
}

export function ownerList(things: readonly Owned[], owners: OwnerNames): string {
  return formatList(ownerIdsOf(things).map((id) => partyLabel(owners.get(id)?.name)));
}

/** `Mira Okonde · Astrogeology V`, or only the names when there are several. */
export function whoAndWhat(deadlines: readonly Deadline[], owners: OwnerNames): string {
  const hasOneOwner = ownerIdsOf(deadlines).length === 1;
  return joinFacts(ownerList(deadlines, owners), hasOneOwner && subjectsOf(deadlines, 1));
}

function slotTitle({ training, slotsInUse }: UnusedSlot) {
  if (slotsInUse === null) return t(`agenda.training.${training.state}`);
  return t(slotsInUse === 0 ? 'agenda.training.nobody' : 'agenda.training.unusedSlot');
}

function slotDetail({ character, training }: UnusedSlot, now: number) {
  if (training.state === 'paused') {
    return t('agenda.training.queued', { count: training.queued.length });
  }
  const last = character.queue.at(-1);
  const hours = (now - (training.stoppedAt ?? now)) / HOUR;
  const missed = Math.round(hours * ((last && spPerHour(last)) ?? 0));
  if (missed <= 0) return t('agenda.training.emptyQueue');
  return t('agenda.training.missed', { points: formatSp(Number(missed.toPrecision(2))) });
}

export function alertWording(alert: Alert, now: number) {
  if (alert.topic === 'queue') return { title: slotTitle(alert), subtitle: slotDetail(alert, now) };
  return {
    title: headline('passed', alert.topic, alert.deadlines.length),
    subtitle: subjectsOf(alert.deadlines, alert.topic === 'job' ? 1 : 2),
  };
}
