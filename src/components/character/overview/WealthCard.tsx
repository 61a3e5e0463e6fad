import { formatAmount, formatIsk } from '@/features/format';
import { useHasSynced } from '@/hooks/character';
import { useOwnerWealth } from '@/hooks/wealth';
import { t } from '@/i18n';
import { AppText, Card, Figure, HStack, Meter } from '../../ui';

const PARTS = [
  { part: 'wallet', tone: 'isk' },
  { part: 'assets', tone: 'accent' },
] as const;

export function WealthCard({ characterId }: { characterId: number }) {
  const wealth = useOwnerWealth(characterId);
  const isKnown = {
    wallet: useHasSynced(characterId, 'balances'),
    assets: useHasSynced(characterId, 'assets'),
  };
  const shares = PARTS.map(({ part, tone }) => ({
    tone,
    value: wealth && wealth.total > 0 ? wealth[part] / wealth.total : 0,
  }));
  return (
    <Card testID="character-wealth">
      <Figure
        label={t('character.wealth.total')}
        value={wealth ? formatAmount(wealth.total) : t('common.noValue')}
        unit={t('common.unit.isk')}
      />
      <Meter isThick value={shares} />
      {PARTS.map(({ part, tone }) => (
        <HStack key={part} accessible wraps justify="space-between">
          <AppText variant="detail" tone="soft">
            {t(`character.wealth.${part}`)}
          </AppText>
          <AppText variant="strong" tone={tone}>
            {wealth && isKnown[part] ? formatIsk(wealth[part]) : t('common.noValue')}
          </AppText>
        </HStack>
      ))}
    </Card>
  );
}
