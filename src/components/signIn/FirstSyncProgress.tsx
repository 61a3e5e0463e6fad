import { formatCompactIsk, formatCompactSp, formatPercent } from '@/features/format';
import { totalSpOf } from '@/features/roster/character';
import { useFirstSync } from '@/hooks/character';
import { useRoster } from '@/hooks/roster';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { AppText, HStack, Meter, VStack } from '../ui';

export function FirstSyncProgress({ characterId }: { characterId: number }) {
  const { stage, fraction } = useFirstSync(characterId);
  const character = useRoster().find(({ id }) => id === characterId);
  const now = useNow();
  const sp = character ? totalSpOf(character, now) : null;
  const wallet = character?.wallet ?? null;
  return (
    <HStack gap="md" testID="first-sync">
      <Portrait id={characterId} size="lg" />
      <VStack fills>
        <HStack wraps justify="space-between">
          <AppText variant="strong">
            {sp === null ? t('common.noValue') : formatCompactSp(sp)}
          </AppText>
          <AppText variant="strong" tone="isk">
            {wallet === null ? t('common.noValue') : formatCompactIsk(wallet)}
          </AppText>
        </HStack>
        <Meter
          value={fraction}
          tone={stage === 'done' ? 'good' : 'accent'}
          label={t('signIn.progress.label', { percent: formatPercent(fraction) })}
        />
        <AppText variant="caption" tone="soft" aria-live="polite">
          {t(`signIn.progress.${stage}`)}
        </AppText>
      </VStack>
    </HStack>
  );
}
