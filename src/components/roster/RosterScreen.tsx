import { useState } from 'react';
import { ROSTER_SECTION_IDS } from '@/features/sync/freshness';
import { useRoster } from '@/hooks/roster';
import { useFreshness } from '@/hooks/sync';
import { t } from '@/i18n';
import { Screen } from '../shell';
import { ArrangeList } from './ArrangeList';
import { EmptyRoster } from './EmptyRoster';
import { RosterList } from './RosterList';

function FilledRoster() {
  const [isArranging, setIsArranging] = useState(false);
  return isArranging ? (
    <ArrangeList onDone={() => setIsArranging(false)} />
  ) : (
    <RosterList onArrange={() => setIsArranging(true)} />
  );
}

export function RosterScreen() {
  const count = useRoster().length;
  const freshness = useFreshness(ROSTER_SECTION_IDS, null);
  // "28 of 30 current" gives the count too, and a phone has no room for both.
  const isAnyBehind = freshness?.updatedAt && freshness.currentOwners < freshness.owners;
  return (
    <Screen
      title={t('shell.destinations.roster')}
      subtitle={count > 0 && !isAnyBehind ? t('roster.characters', { count }) : undefined}
      testID="roster-screen">
      {count > 0 ? <FilledRoster /> : <EmptyRoster />}
    </Screen>
  );
}
