import { TypeIcon } from '@/components/game';
import { Countdown } from '@/components/game/Countdown';
import { AppText, ListRow, Meter, RowGroup, Thumbnail } from '@/components/ui';
import { formatAgo, formatDayTime, joinFacts } from '@/features/format';
import { typeLabel } from '@/features/names';
import {
  isExtracting,
  programmeProgressOf,
  type Colony,
  type Extractor,
} from '@/features/planets/colony';
import { mostRefinedFirst, planetTypeLabel } from '@/features/planets/wording';
import { useOwners } from '@/hooks/roster';
import { t } from '@/i18n';

const iconOf = (typeId: number | null) => (typeId ? <TypeIcon typeId={typeId} /> : <Thumbnail />);

function ExtractorRow({ extractor, now }: { extractor: Extractor; now: number }) {
  const { typeId, name, endsAt } = extractor;
  const subject = {
    leading: iconOf(typeId),
    title: typeId ? typeLabel(name) : t('planets.noResource'),
    subtitle: endsAt === null ? t('planets.neverStarted') : formatDayTime(endsAt, now),
  };
  if (!isExtracting(extractor, now)) {
    return <ListRow {...subject} value={t('planets.stopped')} valueTone="attention" />;
  }
  return (
    <ListRow
      {...subject}
      value={<Countdown endsAt={extractor.endsAt} now={now} />}
      valueTone="plain"
      footer={<Meter value={programmeProgressOf(extractor, now)} />}
    />
  );
}

export function ColonyDetail({ colony, now }: { colony: Colony; now: number }) {
  const { extractors, products } = colony;
  const owner = useOwners().get(colony.characterId);
  return (
    <>
      <AppText variant="detail" tone="soft">
        {joinFacts(owner?.name, planetTypeLabel(colony.planetType))}
      </AppText>
      {extractors.length > 0 && (
        <RowGroup label={t('planets.extracts')}>
          {extractors.map((extractor) => (
            <ExtractorRow key={extractor.pinId} extractor={extractor} now={now} />
          ))}
        </RowGroup>
      )}
      {products.length > 0 && (
        <RowGroup label={t('planets.makes')}>
          {mostRefinedFirst(products).map(({ schematicId, typeId, name, factories }) => (
            <ListRow
              key={schematicId}
              leading={iconOf(typeId)}
              title={typeLabel(name)}
              value={t('planets.factories', { count: factories })}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup label={t('planets.colony')}>
        <ListRow
          title={t('planets.commandCentre')}
          value={t('planets.level', { level: colony.upgradeLevel })}
        />
        <ListRow title={t('planets.buildings')} value={String(colony.pinCount)} />
        <ListRow title={t('planets.tended')} value={formatAgo(colony.tendedAt, now)} />
      </RowGroup>
    </>
  );
}
