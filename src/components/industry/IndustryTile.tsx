import { router } from 'expo-router';
import { Tile } from '@/components/ui';
import { formatCount } from '@/features/format';
import { JOB_STATES, type JobTotals } from '@/features/industry/jobs';
import { sumSlots, type CharacterSlots } from '@/features/industry/slots';
import { useJobSlots, useJobTotals } from '@/hooks/industry';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';

function headlineOf(totals: JobTotals) {
  const state = JOB_STATES.find((each) => totals[each] > 0);
  if (!state) return t('industry.tile.none');
  return t(`industry.tile.${state}`, { total: formatCount(totals[state]) });
}

function noteOf(characters: CharacterSlots[]) {
  const { free, total } = sumSlots(characters);
  return t('industry.tile.slots', { free: formatCount(free), total: formatCount(total) });
}

export function IndustryTile() {
  const now = useNow();
  const totals = useJobTotals(null, now);
  const { data: characters } = useJobSlots(null, now);
  return (
    <Tile
      icon="factory"
      title={t('industry.title')}
      value={totals ? headlineOf(totals) : t('common.noValue')}
      note={characters && noteOf(characters)}
      onPress={() => router.push('/stats/industry')}
      testID="industry-tile"
    />
  );
}
