import { uniq, uniqBy } from 'es-toolkit';
import { resolveNames } from '../universe/names';
import { findStation, findType } from '../universe/staticData';
import type { ItemType, Location, Name, Pilot, World } from '../world/types';
import type { Recording } from './readRecording';

type Party = 'character' | 'corporation' | 'alliance' | 'faction';

const MISCELLANEOUS_GROUP = 314;
const LOWEST_PARTY_ID = 500_000;

const FIRST_WORDS = 'Arden Brann Corvin Delka Eiran Faro Galen Hale Ines Joren Kesh'.split(' ');
const LAST_WORDS: Record<Party, string[]> = {
  character: ['Achasse', 'Deninard', 'Erata', 'Isayeki', 'Maulerant', 'Oramara', 'Tsero'],
  corporation: ['Holdings', 'Logistics', 'Industries', 'Salvage', 'Security'],
  alliance: ['Accord', 'Compact', 'League'],
  faction: ['Raiders', 'Cartel'],
};

function partyByRange(id: number): Party {
  if (id < 1_000_000) return 'faction';
  const million = Math.floor(id / 1_000_000);
  if (million === 1 || million === 98) return 'corporation';
  return million === 99 ? 'alliance' : 'character';
}

function named(id = 0, category = partyByRange(id)): Name {
  const words = [FIRST_WORDS, LAST_WORDS[category]].map((list) => list[id % list.length]);
  return { id, name: words.join(' '), category };
}

/** Names for everyone whom the recording mentions and the world does not know. */
export function inventNames({ pilot, killmails }: Recording, world: World): Name[] {
  const combatants = killmails
    .flatMap(({ victim, attackers }) => [victim, ...attackers])
    .flatMap((party) => [
      named(party.character_id, 'character'),
      named(party.corporation_id, 'corporation'),
      named(party.alliance_id, 'alliance'),
      named(party.faction_id, 'faction'),
    ]);
  const others = [
    pilot.corporationId,
    ...pilot.journal.flatMap((row) => [
      row.first_party_id,
      row.second_party_id,
      row.tax_receiver_id,
    ]),
    ...pilot.transactions.map((row) => row.client_id),
    ...pilot.contracts.flatMap((row) => [
      row.issuer_id,
      row.issuer_corporation_id,
      row.assignee_id,
      row.acceptor_id,
    ]),
  ].map((id) => named(id));

  const mentioned = uniqBy([...combatants, ...others], ({ id }) => id);
  const ids = mentioned.map(({ id }) => id);
  const known = new Set(resolveNames(world, ids).map(({ id }) => id));
  return mentioned.filter(({ id }) => id >= LOWEST_PARTY_ID && !known.has(id));
}

/** The real ESI still describes the retired items that the bundled data leaves out. */
export function inventTypes(pilot: Pilot, world: World): ItemType[] {
  return uniq([...pilot.assets, ...pilot.transactions].map((row) => row.type_id))
    .filter((id) => !findType(world, id))
    .map((id) => ({
      type_id: id,
      name: 'Retired Item',
      group_id: MISCELLANEOUS_GROUP,
      published: false,
    }));
}

/** Docked wherever the assets have the ship being flown. */
export function inventLocation(pilot: Pilot, world: World): Location {
  const ship = pilot.assets.find((item) => item.item_id === pilot.ship?.ship_item_id);
  const station = ship && findStation(world, ship.location_id);
  return station
    ? { solar_system_id: station.system_id, station_id: station.station_id }
    : pilot.location;
}
