import { mapValues } from 'es-toolkit';
import type { Structure } from '../types';
import { idOf, stationNamed, systemNamed } from './catalogue';
import { OWN_CORPORATION, STRANGERS } from './parties';
import { nth } from './random';

export interface Place {
  id: number;
  name: string;
  systemId: number;
}

export const STATION = mapValues(
  {
    jita: 'Jita IV - Moon 4 - Caldari Navy Assembly Plant',
    amarr: 'Amarr VIII (Oris) - Emperor Family Academy',
    dodixie: 'Dodixie IX - Moon 20 - Federation Navy Assembly Plant',
    rens: 'Rens VI - Moon 8 - Brutor Tribe Treasury',
    hek: 'Hek VIII - Moon 12 - Boundless Creation Factory',
    stacmon: 'Stacmon VI - Moon 1 - Freedom Extension Storage',
    ostingele: 'Ostingele VI - Moon 4 - Federal Freight Storage',
    poitot: 'Poitot V - Moon 14 - Intaki Syndicate Bureau',
    halaima: 'Halaima VII - Moon 6 - Caldari Provisions Warehouse',
    arnon: 'Arnon IX - Moon 3 - Sisters of EVE Bureau',
  },
  (name): Place => stationNamed(name)
);

export const HUBS = [STATION.jita, STATION.amarr, STATION.dodixie, STATION.rens, STATION.hek];

const FIRST_STRUCTURE_ID = 1_035_400_000_000;

const structure = (serial: number, system: string, name: string): Place => ({
  id: FIRST_STRUCTURE_ID + serial,
  name: `${system} - ${name}`,
  systemId: systemNamed(system).id,
});

export const STRUCTURE = {
  works: structure(1, 'Stacmon', 'Lantern Works'),
  refinery: structure(2, 'Ostingele', 'The Kiln'),
  market: structure(3, 'Perimeter', 'Crossroads Exchange'),
  closed: structure(4, '6E-578', 'Under New Management'),
};

export const isStructure = (place: Place) => place.id > FIRST_STRUCTURE_ID;

export function generateStructures(): Structure[] {
  const built = (place: Place, hull: string, ownerId: number, access: Structure['access']) => ({
    id: place.id,
    name: place.name,
    solar_system_id: place.systemId,
    type_id: idOf(hull),
    owner_id: ownerId,
    access,
  });
  return [
    built(STRUCTURE.works, 'Raitaru', OWN_CORPORATION.id, 'everyone'),
    built(STRUCTURE.refinery, 'Athanor', OWN_CORPORATION.id, 'everyone'),
    built(STRUCTURE.market, 'Fortizar', nth(STRANGERS, 0).corporationId, 'everyone'),
    built(STRUCTURE.closed, 'Astrahus', nth(STRANGERS, 4).corporationId, []),
  ];
}
