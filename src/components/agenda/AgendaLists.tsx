import { accountOf } from '@/features/accounts/account';
import type { Alert } from '@/features/agenda/agenda';
import type { Deadline } from '@/features/agenda/deadline';
import type { Run } from '@/features/agenda/runs';
import { formatDay } from '@/features/format';
import { useAgenda } from '@/hooks/agenda';
import { t } from '@/i18n';
import { ReadState } from '../shell';
import { EmptyState, GroupedList, ListRow, RowGroup, useLayout, type ListSection } from '../ui';
import { SideBySide } from '../ui/SideBySide';
import { AlertRow, EventRow, OwnerRow } from './AgendaRows';
import { Suggestion } from './Suggestion';

type Row = Alert | Run<Deadline>;

const keyOf = (row: Row) => (Array.isArray(row) ? `${row[0].topic} ${row[0].id}` : row.topic);

function NobodyWaits() {
  return (
    <RowGroup label={t('agenda.waiting')}>
      <ListRow
        icon="check-circle-outline"
        iconTone="good"
        title={t('agenda.nobodyWaits.title')}
        subtitle={t('agenda.nobodyWaits.message')}
      />
    </RowGroup>
  );
}

/** What is waiting, then what is coming: side by side where there is room. */
export function AgendaLists() {
  const { now, loadMore, ...read } = useAgenda();
  const { isSplit } = useLayout();
  const { waiting = [], days = [], accounts = [] } = read.data ?? {};
  const hasAnything = waiting.length + days.length > 0;

  const waitingSections = waiting.map(({ ownerId, alerts }, index): ListSection<Row> => ({
    key: `owner ${ownerId}`,
    label: index === 0 ? t('agenda.waiting') : undefined,
    trailing: t('agenda.toLogIn', { count: waiting.length }),
    tone: 'attention',
    variant: 'attention',
    lead: <OwnerRow ownerId={ownerId} account={accountOf(accounts, ownerId)} />,
    rows: alerts,
  }));
  const daySections = days.map(({ day, events }): ListSection<Row> => ({
    key: day,
    label: formatDay(day, now),
    rows: events,
  }));

  const renderRow = (row: Row) =>
    Array.isArray(row) ? <EventRow deadlines={row} /> : <AlertRow alert={row} now={now} />;
  const present = {
    keyOf,
    renderRow,
    header: hasAnything && (
      <>
        <Suggestion
          waiting={waiting}
          hasAccounts={accounts.length > 0}
          hasComing={days.length > 0}
        />
        {waiting.length === 0 && <NobodyWaits />}
      </>
    ),
  };
  const future = {
    keyOf,
    renderRow,
    onEndReached: loadMore,
    empty: (
      <ReadState read={read}>
        <EmptyState
          icon="calendar-check-outline"
          title={t('agenda.nothingComing.title')}
          message={t('agenda.nothingComing.message')}
        />
      </ReadState>
    ),
  };

  if (!isSplit || !hasAnything) {
    return <GroupedList {...present} {...future} sections={[...waitingSections, ...daySections]} />;
  }
  return (
    <SideBySide
      left={<GroupedList {...present} sections={waitingSections} />}
      right={<GroupedList {...future} sections={daySections} />}
    />
  );
}
