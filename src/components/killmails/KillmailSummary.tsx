import type { KillmailReport } from '@/db/killmails/detail';
import { formatCount, formatDateTime } from '@/features/format';
import { valueLabel } from '@/features/killmails/wording';
import { worthOf, type WreckLine } from '@/features/killmails/wreck';
import { useImages } from '@/hooks/core';
import { useOwners } from '@/hooks/roster';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { PlaceName } from '../game';
import { AppText, Card, Figure, FigureStrip, HStack, Pill, Thumbnail, VStack } from '../ui';

export function KillmailSummary({ report, lines }: { report: KillmailReport; lines: WreckLine[] }) {
  const { isLoss, value, shipTypeId, attackers, wreck } = report;
  const owners = useOwners();
  const now = useNow();
  const picture = useImages().type(shipTypeId, 'render', 256);
  const hasOwnAttacker = attackers.some(({ characterId }) => owners.has(characterId ?? 0));
  const hullPrice = wreck.types[shipTypeId]?.price ?? null;

  function fateFigure(fate: WreckLine['fate']) {
    const worth = worthOf(lines.filter((line) => line.fate === fate));
    return { label: t(`killmails.fates.${fate}`), value: valueLabel(worth, worth > 0) };
  }

  return (
    <>
      <Card>
        <VStack gap="md">
          <HStack gap="md">
            <Thumbnail uri={picture} icon="rocket-outline" size="lg" />
            <VStack gap="xs" fills>
              <HStack wraps>
                {isLoss ? (
                  <Pill tone="bad" icon="skull-outline" label={t('killmails.loss')} />
                ) : (
                  <Pill tone="good" icon="crosshairs" label={t('killmails.kill')} />
                )}
                {isLoss && hasOwnAttacker ? (
                  <Pill tone="attention" label={t('killmails.friendlyFire')} />
                ) : null}
              </HStack>
              <AppText variant="name">
                <PlaceName place={report} />
              </AppText>
              <AppText variant="caption" tone="muted">
                {formatDateTime(report.time, now)}
              </AppText>
            </VStack>
          </HStack>
          <Figure
            label={t(report.isEstimate ? 'killmails.value.estimate' : 'killmails.value.killboard')}
            value={value === null ? t('killmails.value.unknown') : formatCount(value)}
            tone={value === null ? 'muted' : 'isk'}
            unit={value === null ? undefined : t('common.unit.isk')}
            testID="killmail-value"
          />
        </VStack>
      </Card>
      <FigureStrip
        figures={[
          { label: t('killmails.value.hull'), value: valueLabel(hullPrice, Boolean(hullPrice)) },
          fateFigure('destroyed'),
          { ...fateFigure('dropped'), tone: 'good' },
        ]}
      />
    </>
  );
}
