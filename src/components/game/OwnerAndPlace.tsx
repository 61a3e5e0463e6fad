import type { NamedPlace } from '@/features/names';
import { AppText, Toned } from '../ui';
import { PlaceName } from './PlaceName';

/** A row's last line. A long station name is cut short, since its system comes first. */
export function OwnerAndPlace({ owner, place }: { owner?: string; place: NamedPlace }) {
  return (
    <AppText variant="caption" tone="muted" numberOfLines={1}>
      {owner ? <Toned tone="soft">{owner} · </Toned> : null}
      <PlaceName place={place} />
    </AppText>
  );
}
