import type { Corporation, Name, Pilot, World } from './types';

export const JITA = 30000142;
export const JITA_4_4 = 60003760;
export const THE_FORGE = 10000002;

/** Where a pilot starts. It resolves in every world, with no entry in `names`. */
export const STARTER_CORPORATION: Name = {
  id: 1000167,
  name: 'State War Academy',
  category: 'corporation',
};

let lastPilotId = 2_110_000_000;
let lastCorporationId = 98_800_000;

const noHoldings = () => ({
  assets: [],
  assetNames: {},
  orders: [],
  orderHistory: [],
  contracts: [],
  contractItems: {},
  jobs: [],
});

export function aPilot(overrides: Partial<Pilot> = {}): Pilot {
  const id = overrides.id ?? ++lastPilotId;
  return {
    id,
    name: `Test Pilot ${id % 1000}`,
    account: 'Main account',
    ownerHash: `owner-of-${id}`,
    blurb: 'Test pilot',
    corporationId: STARTER_CORPORATION.id,
    birthday: '2020-05-06T12:00:00Z',
    securityStatus: 0,
    roles: [],
    skills: { skills: [], total_sp: 0 },
    skillqueue: [],
    attributes: { charisma: 19, intelligence: 20, memory: 20, perception: 20, willpower: 20 },
    implants: [],
    clones: { jump_clones: [] },
    location: { solar_system_id: JITA, station_id: JITA_4_4 },
    ship: null,
    wallet: 0,
    journal: [],
    transactions: [],
    ...noHoldings(),
    mining: [],
    planets: [],
    layouts: {},
    recentKillmailIds: [],
    killboardIds: [],
    ...overrides,
  };
}

export function aCorporation(overrides: Partial<Corporation> = {}): Corporation {
  const id = overrides.id ?? ++lastCorporationId;
  return {
    id,
    name: `Test Corporation ${id % 1000}`,
    ticker: 'TEST',
    memberCount: 1,
    wallets: [1, 2, 3, 4, 5, 6, 7].map((division) => ({ division, balance: 0 })),
    journals: {},
    transactions: {},
    divisions: {},
    ...noHoldings(),
    ...overrides,
  };
}

export function aWorld(overrides: Partial<World> = {}): World {
  return {
    pilots: [],
    corporations: [],
    prices: [],
    structures: [],
    names: [],
    planets: [],
    killmails: [],
    extraTypes: [],
    extraGroups: [],
    extraStations: [],
    extraSystems: [],
    serverVersion: '3100000',
    ...overrides,
  };
}
