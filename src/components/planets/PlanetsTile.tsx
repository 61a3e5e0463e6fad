import { router } from 'expo-router';
import { Tile } from '@/components/ui';
import { formatCount, formatSpan } from '@/features/format';
import { useColonyTotals, type ColonyTotals } from '@/hooks/planets';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';

function noteOf({ stopped, next }: ColonyTotals, now: number) {
  if (stopped) return t('planets.tile.stopped', { count: stopped, total: formatCount(stopped) });
  if (next) return t('planets.tile.nextStop', { span: formatSpan(next.endsAt - now) });
  return t('planets.states.noExtractors');
}

export function PlanetsTile() {
  const now = useNow();
  const totals = useColonyTotals(null, now);
  return (
    <Tile
      icon="earth"
      title={t('planets.title')}
      value={totals ? t('planets.tile.colonies', { count: totals.colonies }) : t('common.noValue')}
      note={totals && noteOf(totals, now)}
      noteTone={totals?.stopped ? 'attention' : 'muted'}
      onPress={() => router.push('/stats/planets')}
      testID="planets-tile"
    />
  );
}
