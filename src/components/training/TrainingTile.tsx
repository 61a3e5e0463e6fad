import { router } from 'expo-router';
import { formatIn } from '@/features/format';
import { trainingTotals } from '@/features/training/standing';
import { stoppageTally, trainingShare } from '@/features/training/wording';
import { useNeedlesslyIdle } from '@/hooks/alerts';
import { useRoster } from '@/hooks/roster';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { Tile } from '../ui';

export function TrainingTile() {
  const now = useNow();
  const totals = trainingTotals(useRoster(), now);
  const warning = stoppageTally(trainingTotals(useNeedlesslyIdle(), now));
  const nextEnd =
    totals.nextQueueEnd === null
      ? undefined
      : t('roster.training.nextEnd', { when: formatIn(totals.nextQueueEnd - now) });
  return (
    <Tile
      icon="school"
      title={t('roster.training.title')}
      value={trainingShare(totals)}
      note={warning || nextEnd}
      noteTone={warning ? 'attention' : 'muted'}
      onPress={() => router.push('/stats/training')}
      testID="training-tile"
    />
  );
}
