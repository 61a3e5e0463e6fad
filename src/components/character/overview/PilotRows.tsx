import type { CharacterSheet } from '@/db/characterSheet';
import { corporationLabel } from '@/features/character/wording';
import { joinFacts } from '@/features/format';
import { partyLabel, typeLabel } from '@/features/names';
import type { RosterCharacter } from '@/features/roster/character';
import { t } from '@/i18n';
import { PlaceName, Portrait, TypeIcon } from '../../game';
import { ListRow, RowGroup, Thumbnail } from '../../ui';

function berthOf({ placeId, systemId, systemName }: NonNullable<CharacterSheet['place']>) {
  if (placeId === systemId) return t('character.pilot.inSpace');
  return systemName
    ? t('character.pilot.dockedIn', { system: systemName })
    : t('character.pilot.docked');
}

export function PilotRows({
  character,
  sheet,
}: {
  character: RosterCharacter;
  sheet: CharacterSheet;
}) {
  const { corporationId, corporationName } = character;
  const { alliance, place, ship } = sheet;
  return (
    <RowGroup label={t('character.pilot.title')}>
      {corporationId !== null && (
        <ListRow
          leading={<Portrait id={corporationId} kind="corporation" name={corporationName ?? ''} />}
          title={partyLabel(corporationLabel(character))}
          subtitle={t('character.pilot.corporation')}
        />
      )}
      {alliance && (
        <ListRow
          leading={<Thumbnail icon="flag-variant-outline" />}
          title={partyLabel(alliance.name)}
          subtitle={t('character.pilot.alliance')}
        />
      )}
      {place && (
        <ListRow
          leading={<Thumbnail icon="map-marker-outline" />}
          title={<PlaceName place={place} />}
          subtitle={berthOf(place)}
        />
      )}
      {ship && (
        <ListRow
          leading={<TypeIcon typeId={ship.typeId} />}
          title={typeLabel(ship.typeName)}
          subtitle={joinFacts(t('character.pilot.ship'), ship.name)}
        />
      )}
    </RowGroup>
  );
}
