import { router } from 'expo-router';
import type { Account } from '@/features/accounts/account';
import type { Alert } from '@/features/agenda/agenda';
import { KIND_OF, type Deadline } from '@/features/agenda/deadline';
import { lastOf, type Run } from '@/features/agenda/runs';
import { alertWording, headline, linkTo, whoAndWhat } from '@/features/agenda/wording';
import { formatAgo, formatTime } from '@/features/format';
import { partyLabel } from '@/features/names';
import { useOwners } from '@/hooks/roster';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { ListRow } from '../ui';
import { KIND_ICONS } from './kindIcons';

const ALERT_TONES = { queue: 'bad', extractor: 'attention', job: 'good' } as const;

export function OwnerRow({ ownerId, account }: { ownerId: number; account: Account | undefined }) {
  const owner = useOwners().get(ownerId);
  const isCorporation = owner?.kind === 'corporation';
  return (
    <ListRow
      hasChevron
      leading={<Portrait id={ownerId} />}
      title={partyLabel(owner?.name)}
      subtitle={
        isCorporation
          ? t('agenda.corporation')
          : account && t('accounts.named', { name: account.name })
      }
      onPress={() =>
        router.push(isCorporation ? '/corporations' : `/character/${ownerId}/overview`)
      }
      testID="agenda-owner"
    />
  );
}

export function AlertRow({ alert, now }: { alert: Alert; now: number }) {
  return (
    <ListRow
      icon={KIND_ICONS[KIND_OF[alert.topic]]}
      iconTone={ALERT_TONES[alert.topic]}
      {...alertWording(alert, now)}
      value={alert.since === null ? null : formatAgo(alert.since, now)}
      onPress={() => router.push(linkTo(alert.topic, [alert]))}
      testID="agenda-alert"
    />
  );
}

export function EventRow({ deadlines }: { deadlines: Run<Deadline> }) {
  const owners = useOwners();
  const [{ topic, at }] = deadlines;
  const start = formatTime(at);
  const end = formatTime(lastOf(deadlines).at);
  return (
    <ListRow
      icon={KIND_ICONS[KIND_OF[topic]]}
      title={headline('coming', topic, deadlines.length)}
      subtitle={whoAndWhat(deadlines, owners)}
      value={start}
      subValue={end === start ? null : t('agenda.until', { time: end })}
      onPress={() => router.push(linkTo(topic, deadlines))}
      testID="agenda-event"
    />
  );
}
