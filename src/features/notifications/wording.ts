import { countBy, uniqBy } from 'es-toolkit';
import { t } from '@/i18n';
import type { LocalNotification } from '@/platform/ports';
import { KIND_OF } from '../agenda/deadline';
import { ALERT_KINDS } from '../agenda/kinds';
import { headline, linkTo, ownerList, whoAndWhat, type OwnerNames } from '../agenda/wording';
import { formatIn, joinFacts } from '../format';
import { MINUTE } from '../time';
import type { Digest, Plan } from './plan';
import type { Reminder } from './reminders';

const ON_THE_AGENDA = { channelId: 'digests', link: '/agenda' };

export const CHANNELS = [
  ...ALERT_KINDS.map((kind) => ({ id: kind, name: t(`agenda.kinds.${kind}`) })),
  { id: ON_THE_AGENDA.channelId, name: t('notifications.digests') },
];

const phraseOf = ({ topic, isWarning }: Reminder) => `${topic} ${isWarning}`;

function titleOf(first: Reminder, count: number, firesAt: number) {
  if (!first.isWarning) return headline('passed', first.topic, count);
  return t('notifications.warning', {
    event: headline('coming', first.topic, count),
    when: formatIn(Math.floor((first.at - firesAt) / MINUTE) * MINUTE),
  });
}

function digestWording({ at, reminders }: Digest, owners: OwnerNames) {
  const [first] = reminders;
  const kind = KIND_OF[first.topic];
  const route = reminders.every(({ topic }) => KIND_OF[topic] === kind)
    ? { channelId: kind, link: linkTo(first.topic, reminders) }
    : ON_THE_AGENDA;

  const leads = uniqBy(reminders, phraseOf);
  if (leads.length === 1) {
    const title = titleOf(first, reminders.length, at);
    return { ...route, at, title, body: whoAndWhat(reminders, owners) };
  }
  const counts = countBy(reminders, phraseOf);
  const lines = leads.map((lead) => titleOf(lead, counts[phraseOf(lead)] ?? 1, at));
  return { ...route, at, title: ownerList(reminders, owners), body: joinFacts(...lines) };
}

/** The system gives back only ids, so an id holds the time and changes with the words. */
function identified(notification: Omit<LocalNotification, 'id'>): LocalNotification {
  const checksum = Array.from(JSON.stringify(notification)).reduce(
    (sum, letter) => (Math.imul(sum, 31) + letter.charCodeAt(0)) >>> 0,
    0
  );
  return { ...notification, id: `${notification.at}-${checksum}` };
}

export const timeInId = (id: string) => parseInt(id, 10);

export function notificationsOf({ digests, runsOutAt }: Plan, owners: OwnerNames) {
  const worded = digests.map((digest) => digestWording(digest, owners));
  if (runsOutAt !== null) {
    const title = t('notifications.runsOut.title');
    worded.push({ ...ON_THE_AGENDA, at: runsOutAt, title, body: t('notifications.runsOut.body') });
  }
  return worded.map(identified);
}
