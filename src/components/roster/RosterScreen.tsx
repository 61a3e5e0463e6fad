import { useState } from 'react';
import { useRoster } from '@/hooks/roster';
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
  return (
    <Screen
      title={t('shell.destinations.roster')}
      subtitle={count > 0 ? t('roster.characters', { count }) : undefined}
      testID="roster-screen">
      {count > 0 ? <FilledRoster /> : <EmptyRoster />}
    </Screen>
  );
}
