import { resolveNames } from '../../universe/names';
import { JITA_4_4, STARTER_CORPORATION } from '../../world/builders';
import { byId } from '../../world/lookUp';
import type { Name, World } from '../../world/types';
import { found } from '../errors';
import type { Call, EsiRoute } from '../route';

const FOUNDED = '2015-03-14T18:00:00Z';
const FIRST_PLAYER_ID = 90_000_000;

function party(world: World, id: number, category: Name['category'], missing: string) {
  const { name, ticker } = found(
    resolveNames(world, [id]).find((entry) => entry.category === category),
    missing
  );
  return { name, ticker: ticker ?? name.replace(/[^A-Z0-9]/g, '').slice(0, 5) };
}

/** Whoever is not a test pilot is in the starter corporation. */
function affiliation(world: World, characterId: number) {
  const corporationId = byId(world.pilots, characterId)?.corporationId ?? STARTER_CORPORATION.id;
  return {
    corporation_id: corporationId,
    alliance_id: byId(world.corporations, corporationId)?.allianceId,
  };
}

function character({ world, id }: Call) {
  const characterId = id('character_id');
  const pilot = byId(world.pilots, characterId);
  return {
    name: party(world, characterId, 'character', 'Character has been deleted!').name,
    ...affiliation(world, characterId),
    birthday: pilot?.birthday ?? FOUNDED,
    security_status: pilot?.securityStatus,
    gender: characterId % 2 ? 'male' : 'female',
    race_id: 1,
    bloodline_id: 1,
    achievement_score: 0,
  };
}

function corporation({ world, id }: Call) {
  const corporationId = id('corporation_id');
  const known = byId(world.corporations, corporationId);
  const isPlayerOwned = corporationId >= FIRST_PLAYER_ID;
  return {
    ...party(world, corporationId, 'corporation', 'Corporation not found'),
    member_count: known?.memberCount ?? 250,
    ceo_id: known?.ceoId,
    alliance_id: known?.allianceId,
    type: isPlayerOwned ? 'player_owned' : 'npc_owned',
    state: 'active',
    description: '',
    friendly_fire: 'illegal',
    home_station_id: JITA_4_4,
    shares: 1000,
    tax_rates: { isk: isPlayerOwned ? 5 : 11, loyalty_point: 0 },
    war_eligible: isPlayerOwned,
  };
}

function alliance({ world, id }: Call) {
  return {
    ...party(world, id('alliance_id'), 'alliance', 'Alliance not found'),
    creator_id: FIRST_PLAYER_ID,
    creator_corporation_id: STARTER_CORPORATION.id,
    date_founded: FOUNDED,
  };
}

export const partyRoutes: EsiRoute[] = [
  {
    path: '/characters/affiliation',
    method: 'POST',
    cache: 3600,
    read: ({ world, ids }) => ids.map((id) => ({ character_id: id, ...affiliation(world, id) })),
  },
  {
    path: '/characters/{character_id}',
    cache: 86400,
    isNewer: true,
    version: '2026-06-09',
    read: character,
  },
  {
    path: '/corporations/{corporation_id}',
    cache: 3600,
    isNewer: true,
    version: '2026-07-21',
    read: corporation,
  },
  { path: '/alliances/{alliance_id}', cache: 3600, isNewer: true, read: alliance },
];
