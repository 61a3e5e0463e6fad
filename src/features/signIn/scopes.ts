export const CHARACTER_SCOPES = [
  'esi-skills.read_skills.v1',
  'esi-skills.read_skillqueue.v1',
  'esi-wallet.read_character_wallet.v1',
  'esi-assets.read_assets.v1',
  'esi-markets.read_character_orders.v1',
  'esi-contracts.read_character_contracts.v1',
  'esi-industry.read_character_jobs.v1',
  'esi-industry.read_character_mining.v1',
  'esi-planets.manage_planets.v1',
  'esi-killmails.read_killmails.v1',
  'esi-characters.read_corporation_roles.v1',
  'esi-location.read_location.v1',
  'esi-location.read_ship_type.v1',
  'esi-clones.read_clones.v1',
  'esi-clones.read_implants.v1',
  'esi-universe.read_structures.v1',
] as const;

export const CORPORATION_SCOPES = [
  'esi-wallet.read_corporation_wallets.v1',
  'esi-corporations.read_divisions.v1',
  'esi-assets.read_corporation_assets.v1',
  'esi-markets.read_corporation_orders.v1',
  'esi-contracts.read_corporation_contracts.v1',
  'esi-industry.read_corporation_jobs.v1',
] as const;

export const DIRECTOR_SCOPES = [...CHARACTER_SCOPES, ...CORPORATION_SCOPES] as const;

export type Scope = (typeof DIRECTOR_SCOPES)[number];
