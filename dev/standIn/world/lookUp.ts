import type { Killmail, World } from './types';

/** Highest id first, as both ESI and the killboard list them. */
export function killmailsById(world: World, ids: number[]): Killmail[] {
  const wanted = new Set(ids);
  return world.killmails
    .filter(({ detail }) => wanted.has(detail.killmail_id))
    .sort((a, b) => b.detail.killmail_id - a.detail.killmail_id);
}

export function byId<T extends { id: number }>(list: T[], id: number): T | undefined {
  return list.find((item) => item.id === id);
}

export function membersOf(world: World, corporationId: number) {
  return world.pilots.filter((pilot) => pilot.corporationId === corporationId);
}
