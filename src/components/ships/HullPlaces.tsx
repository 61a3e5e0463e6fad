import { useState } from 'react';
import { formatQuantity } from '@/features/format';
import { partyLabel } from '@/features/names';
import { useHullPlaces } from '@/hooks/ships';
import { t } from '@/i18n';
import { PlaceName, Portrait } from '../game';
import { ListRow, RowGroup } from '../ui';

const SHOWN_AT_FIRST = 4;

/** Who has this hull, and where. */
export function HullPlaces({ typeId }: { typeId: number }) {
  const places = useHullPlaces(typeId).data ?? [];
  const [showsAll, setShowsAll] = useState(false);
  const isCut = !showsAll && places.length > SHOWN_AT_FIRST + 1;
  return (
    <RowGroup label={t('ships.places')} testID="hull-places">
      {(isCut ? places.slice(0, SHOWN_AT_FIRST) : places).map((place) => (
        <ListRow
          key={`${place.ownerId}/${place.placeId}`}
          leading={<Portrait id={place.ownerId} />}
          title={partyLabel(place.ownerName)}
          subtitle={<PlaceName place={place} />}
          value={formatQuantity(place.quantity)}
        />
      ))}
      {isCut && (
        <ListRow
          title={t('ships.morePlaces', { count: places.length })}
          titleTone="accent"
          isExpanded={false}
          onPress={() => setShowsAll(true)}
        />
      )}
    </RowGroup>
  );
}
