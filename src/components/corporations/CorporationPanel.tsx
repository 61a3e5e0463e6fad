import type { Corporation } from '@/db/corporations';
import { MAX_TITLE_SCALE } from '@/design/tokens';
import { formatAmount, formatCount, joinFacts } from '@/features/format';
import { isSound } from '@/features/sync/sectionStatus';
import { partsLine } from '@/features/wealth/wording';
import { useSectionStatuses } from '@/hooks/sync';
import { useNow } from '@/hooks/useNow';
import { useOwnerWealth } from '@/hooks/wealth';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { SectionRow } from '../shell/SectionRow';
import { AppText, Card, Figure, HStack, Notice, RowGroup, VStack } from '../ui';
import { WealthBar } from '../wealth/WealthBar';
import { CorporationViews } from './CorporationViews';
import { DirectorRow } from './DirectorRow';
import type { Registrar } from './useRegistrar';

function CorporationCard({ id, name, ticker, memberCount }: Corporation) {
  const wealth = useOwnerWealth(id);
  const facts = joinFacts(
    ticker && `[${ticker}]`,
    memberCount !== null &&
      t('corporations.members', { count: memberCount, members: formatCount(memberCount) })
  );
  return (
    <Card>
      <VStack>
        <HStack gap="md">
          <Portrait id={id} size="md" />
          <VStack gap="none" fills>
            <AppText
              role="heading"
              aria-level={2}
              variant="figure"
              maxFontSizeMultiplier={MAX_TITLE_SCALE}>
              {name}
            </AppText>
            <AppText variant="detail" tone="soft">
              {facts}
            </AppText>
          </VStack>
        </HStack>
        <Figure
          label={t('stats.wealth.total')}
          value={wealth ? formatAmount(wealth.total) : t('common.noValue')}
          unit={t('common.unit.isk')}
        />
        {wealth && (
          <>
            <WealthBar wealth={wealth} max={wealth.total} />
            <AppText variant="caption" tone={wealth.isWhole ? 'muted' : 'attention'}>
              {partsLine(wealth)}
            </AppText>
          </>
        )}
      </VStack>
    </Card>
  );
}

function TroubledSections({ id }: Corporation) {
  const troubled = useSectionStatuses(id).filter((status) => !isSound(status));
  const now = useNow();
  return (
    <RowGroup label={t('character.sync.title')}>
      {troubled.map((status) => (
        <SectionRow key={status.sectionId} status={status} now={now} />
      ))}
    </RowGroup>
  );
}

interface CorporationPanelProps {
  corporation: Corporation;
  registrar: Registrar;
}

export function CorporationPanel({ corporation, registrar }: CorporationPanelProps) {
  const isStalled = corporation.directors.every(({ standing }) => standing !== 'acting');
  return (
    <VStack testID="corporation">
      <CorporationCard {...corporation} />
      {isStalled && (
        <Notice
          tone="attention"
          title={t('corporations.stalled.title')}
          message={t('corporations.stalled.message')}
        />
      )}
      {!isStalled && <TroubledSections {...corporation} />}
      <CorporationViews corporation={corporation} />
      <RowGroup label={t('corporations.directors')}>
        {corporation.directors.map((director) => (
          <DirectorRow
            key={director.characterId}
            director={director}
            corporation={corporation}
            registrar={registrar}
          />
        ))}
      </RowGroup>
    </VStack>
  );
}
