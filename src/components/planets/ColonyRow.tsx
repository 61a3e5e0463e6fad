import { StyleSheet } from 'react-native';
import { PlaceName, TypeIcon } from '@/components/game';
import { Countdown } from '@/components/game/Countdown';
import { AppText, ListRow, Meter, Thumbnail, Toned, useLayout, VStack } from '@/components/ui';
import { formatAgo, formatDayTime, formatSpan, joinFacts } from '@/features/format';
import { typeLabel } from '@/features/names';
import { extractionOf, programmeProgressOf, type Colony } from '@/features/planets/colony';
import { planetTypeNamed } from '@/features/planets/planetTypes';
import {
  mostRefinedFirst,
  planetLabel,
  planetTypeLabel,
  resourceNames,
  stoppageLabel,
} from '@/features/planets/wording';
import { useOwnerLabel } from '@/hooks/useOwnerLabel';
import { t } from '@/i18n';

function timingOf({ extractors }: Colony, now: number) {
  const { next, ...counts } = extractionOf(extractors, now);
  const stoppage = stoppageLabel(counts);
  if (stoppage) {
    const lastEnd = Math.max(...extractors.map(({ endsAt }) => endsAt ?? 0));
    const since = lastEnd ? formatAgo(lastEnd, now) : t('planets.neverStarted');
    const subValue = next ? t('planets.nextIn', { span: formatSpan(next.endsAt - now) }) : since;
    return { value: stoppage, valueTone: 'attention', subValue } as const;
  }
  if (!next) return {};
  return {
    value: <Countdown endsAt={next.endsAt} now={now} />,
    valueTone: 'plain',
    subValue: formatDayTime(next.endsAt, now),
  } as const;
}

function ColonyGoods({ colony }: { colony: Colony }) {
  const { isSplit } = useLayout();
  const products = mostRefinedFirst(colony.products).map(({ name }) => typeLabel(name));
  const lines = [
    { verb: t('planets.extracts'), goods: resourceNames(colony) },
    { verb: t('planets.makes'), goods: products },
  ].filter(({ goods }) => goods.length > 0);

  if (lines.length === 0) {
    return (
      <AppText variant="caption" tone="muted">
        {t(colony.isLayoutKnown ? 'planets.nothingBuilt' : 'planets.layoutUnknown')}
      </AppText>
    );
  }
  return (
    <VStack gap="xxs" style={isSplit && styles.columns}>
      {lines.map(({ verb, goods }) => (
        <AppText
          key={verb}
          variant="caption"
          tone="muted"
          numberOfLines={1}
          style={isSplit && styles.column}>
          {verb} <Toned tone="soft">{goods.join(', ')}</Toned>
        </AppText>
      ))}
    </VStack>
  );
}

interface ColonyRowProps {
  colony: Colony;
  now: number;
  onPress: () => void;
}

export function ColonyRow({ colony, now, onPress }: ColonyRowProps) {
  const owner = useOwnerLabel(colony.characterId);
  const type = planetTypeNamed(colony.planetType);
  const { next } = extractionOf(colony.extractors, now);
  const place = {
    placeId: colony.planetId,
    placeName: planetLabel(colony),
    security: colony.security,
  };
  return (
    <ListRow
      leading={type ? <TypeIcon typeId={type.typeId} icon="earth" /> : <Thumbnail icon="earth" />}
      title={<PlaceName place={place} />}
      subtitle={joinFacts(owner, colony.planetName && planetTypeLabel(colony.planetType))}
      subtitleTone="soft"
      {...timingOf(colony, now)}
      footer={
        <>
          {next && <Meter value={programmeProgressOf(next, now)} />}
          <ColonyGoods colony={colony} />
        </>
      }
      onPress={onPress}
      testID="colony-row"
    />
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' }, column: { flex: 1 } });
