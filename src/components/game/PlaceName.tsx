import { formatSecurity, securityTone } from '@/features/format';
import { placeLabel, type NamedPlace } from '@/features/names';
import { Toned } from '../ui';

/** A place after its system's security. Goes inside text, such as a row's title or subtitle. */
export function PlaceName({ place }: { place: NamedPlace }) {
  const { security = null } = place;
  return (
    <>
      {security !== null && (
        <Toned tone={securityTone(security)}>{formatSecurity(security)} </Toned>
      )}
      {placeLabel(place)}
    </>
  );
}
