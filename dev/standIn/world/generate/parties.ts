import { STARTER_CORPORATION } from '../builders';
import type { Name } from '../types';
import { times } from './context';
import { nth } from './random';

const npcCorporation = (id: number, name: string): Name => ({ id, name, category: 'corporation' });

export const NPC = {
  academy: STARTER_CORPORATION,
  provisions: npcCorporation(1000009, 'Caldari Provisions'),
  navy: npcCorporation(1000035, 'Caldari Navy'),
  scope: npcCorporation(1000107, 'The Scope'),
  concord: npcCorporation(1000125, 'CONCORD'),
  sisters: npcCorporation(1000130, 'Sisters of EVE'),
  commerce: npcCorporation(1000132, 'Secure Commerce Commission'),
  serpentis: { id: 500020, name: 'Serpentis', category: 'faction' },
  agent: { id: 3019356, name: 'Sister Alitura', category: 'character' },
} satisfies Record<string, Name>;

export const OWN_CORPORATION = {
  id: 98_741_200,
  name: 'Lantern Reach Industries',
  ticker: 'LNTRN',
};

const alliance = (id: number, name: string, ticker: string): Name => ({
  id,
  name,
  ticker,
  category: 'alliance',
});

export const OWN_ALLIANCE = alliance(99_014_100, 'Quiet Harbour Compact', 'QUIET');

const ALLIANCES = [
  alliance(99_014_101, 'Terminal Optimism', 'HOPE'),
  alliance(99_014_102, 'The Ninth Meridian', 'NINTH'),
  alliance(99_014_103, 'Unscheduled Disassembly.', 'OOPS'),
];

const CORPORATIONS = [
  'Crossroads Holdings',
  'Gatecamp Appreciation Society',
  'Hull Tanking Enthusiasts',
  'Red Ledger Logistics',
  'Ashfall Privateers',
  'Drifting Anvil',
  'Second Breakfast Salvage',
  'Night Shift Prospecting and Heavy Manufacturing',
].map((name, index): Name => ({ id: 98_741_301 + index, name, category: 'corporation' }));

const GIVEN_NAMES = `Aldric Bexley Corvin Delphine Eskil Fenna Garrick Hesper Ilya Jorun Kaito
  Lisandre Maddoc Nyssa Osric Petra Quillon Runa Soren Talia Ulric Vesna Zarek`.split(/\s+/);
const FAMILY_NAMES = `Achasse Brandvold Calloway Drevik Estemaire Fyrkat Gaterau Hakuli Isayeki
  Kovacs Lindqvist Moreau Nakrar Oramara Severasse Tivianne Uitoh`.split(/\s+/);

/** The lists' lengths share no factor, so no name comes twice before all 391 have come once. */
export const inventedName = (index: number) =>
  `${nth(GIVEN_NAMES, index)} ${nth(FAMILY_NAMES, index)}`;

export interface Stranger {
  id: number;
  name: string;
  corporationId: number;
  allianceId?: number;
}

/** Other players: customers, contractors, victims and attackers. */
export const STRANGERS = times(120, (index): Stranger => {
  const allied = ALLIANCES[Math.floor((index % CORPORATIONS.length) / 2)];
  return {
    id: 2_118_000_001 + index,
    name: inventedName(index),
    corporationId: nth(CORPORATIONS, index).id,
    ...(allied && { allianceId: allied.id }),
  };
});

export function generateNames(): Name[] {
  const characters = STRANGERS.map(({ id, name }): Name => ({ id, name, category: 'character' }));
  const organisations = [...Object.values(NPC), OWN_ALLIANCE, ...ALLIANCES, ...CORPORATIONS];
  return [...organisations.map((name) => ({ ...name })), ...characters];
}
