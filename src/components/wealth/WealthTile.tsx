import { router } from 'expo-router';
import { formatCompact } from '@/features/format';
import { useTotalWealth, useWealthLine } from '@/hooks/wealth';
import { t } from '@/i18n';
import { AppText, Card, Figure, HStack, Icon, useLayout } from '../ui';
import { ChangePill } from './ChangePill';
import { WealthChart } from './WealthChart';

export function WealthTile() {
  const total = useTotalWealth();
  const line = useWealthLine(total, null, 'month');
  const { isCompact } = useLayout();
  return (
    <Card onPress={() => router.push('/stats/wealth')} testID="wealth-tile">
      <HStack wraps justify="space-between">
        <HStack>
          <Icon name="chart-line" size="sm" tone="accent" />
          <AppText variant="strong" tone="soft">
            {t('stats.wealth.title')}
          </AppText>
        </HStack>
        <ChangePill line={line} />
      </HStack>
      <Figure
        value={total === undefined ? t('common.noValue') : formatCompact(total)}
        unit={t('common.unit.isk')}
      />
      <WealthChart line={line} hasAxis={!isCompact} />
    </Card>
  );
}
