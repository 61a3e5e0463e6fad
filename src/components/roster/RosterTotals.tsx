import { sumBy } from 'es-toolkit';
import { formatCompact } from '@/features/format';
import { totalSpOf } from '@/features/roster/character';
import { trainingTotals } from '@/features/training/standing';
import { trainingShare } from '@/features/training/wording';
import { useRoster } from '@/hooks/roster';
import { useNow } from '@/hooks/useNow';
import { useTotalWealth } from '@/hooks/wealth';
import { t } from '@/i18n';
import { FigureStrip } from '../ui';

export function RosterTotals() {
  const roster = useRoster();
  const wealth = useTotalWealth();
  const now = useNow();
  const sp = sumBy(roster, (character) => totalSpOf(character, now) ?? 0);
  return (
    <FigureStrip
      testID="roster-totals"
      figures={[
        {
          label: t('roster.wealth'),
          value: wealth === undefined ? t('common.noValue') : formatCompact(wealth),
          tone: 'isk',
        },
        { label: t('roster.skillPoints'), value: sp > 0 ? formatCompact(sp) : t('common.noValue') },
        { label: t('roster.training.title'), value: trainingShare(trainingTotals(roster, now)) },
      ]}
    />
  );
}
