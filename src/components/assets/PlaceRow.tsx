import type { AssetPlace } from '@/db/assets/places';
import { itemCountLabel, matchCountLabel } from '@/features/assets/wording';
import { formatCompact, formatQuantity } from '@/features/format';
import { PlaceName } from '../game';
import { ListRow } from '../ui';

interface PlaceRowProps {
  place: AssetPlace;
  isOpen: boolean;
  onPress: () => void;
}

export function PlaceRow({ place, isOpen, onPress }: PlaceRowProps) {
  const { itemCount, quantity } = place;
  const isSearch = quantity !== null;
  return (
    <ListRow
      title={<PlaceName place={place} />}
      subtitle={isSearch ? matchCountLabel(itemCount) : itemCountLabel(itemCount)}
      value={formatCompact(place.value)}
      valueTone={place.value > 0 ? 'isk' : undefined}
      subValue={isSearch && quantity > itemCount ? formatQuantity(quantity) : null}
      isExpanded={isOpen}
      onPress={onPress}
      testID="asset-place"
    />
  );
}
