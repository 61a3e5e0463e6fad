import { AppText, HStack, Meter, VStack } from '@/components/ui';
import { formatCompact } from '@/features/format';
import type { CashFlow } from '@/features/wallet/cashFlow';
import { kindLabel } from '@/features/wallet/wording';
import { t } from '@/i18n';
import { SIDE_TONES, SIDES } from './change';

const SOURCES_SHOWN = 3;

export function TopSources({ flow }: { flow: CashFlow }) {
  return SIDES.filter((side) => flow[side].total > 0).map((side) => (
    <VStack key={side} gap="xs">
      <AppText variant="caption" tone="muted">
        {t(`wallet.biggest.${side}`)}
      </AppText>
      {flow[side].sources.slice(0, SOURCES_SHOWN).map(({ kind, value }) => (
        <VStack key={kind} accessible gap="xs">
          <HStack wraps justify="space-between">
            <AppText variant="detail">{kindLabel(kind)}</AppText>
            <AppText variant="detail" tone="soft">
              {formatCompact(value)}
            </AppText>
          </HStack>
          <Meter value={value / flow[side].total} tone={SIDE_TONES[side]} />
        </VStack>
      ))}
    </VStack>
  ));
}
