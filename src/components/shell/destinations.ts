import { router } from 'expo-router';
import type { IconName } from '../ui';

/** The drawer's entries. `covers` lists the first path segments under which each stays lit. */
export const DESTINATIONS = [
  { name: 'roster', href: '/', icon: 'account-group', covers: ['', 'character'] },
  { name: 'agenda', href: '/agenda', icon: 'calendar-clock', covers: ['agenda', 'accounts'] },
  { name: 'stats', href: '/stats', icon: 'chart-box-outline', covers: ['stats'] },
  { name: 'skills', href: '/skills', icon: 'school', covers: ['skills', 'plans'] },
  { name: 'ships', href: '/ships', icon: 'rocket-launch-outline', covers: ['ships'] },
  { name: 'killmails', href: '/killmails', icon: 'crosshairs', covers: ['killmails'] },
  { name: 'corporations', href: '/corporations', icon: 'domain', covers: ['corporations'] },
  { name: 'settings', href: '/settings', icon: 'cog-outline', covers: ['settings'] },
] as const satisfies readonly { name: string; href: string; icon: IconName; covers: string[] }[];

export type Destination = (typeof DESTINATIONS)[number];

export const isDestination = (path: string) => DESTINATIONS.some(({ href }) => href === path);

export function destinationAt(path: string): Destination | undefined {
  const [, firstSegment] = path.split('/');
  return DESTINATIONS.find(({ covers }) => covers.some((segment) => segment === firstSegment));
}

/** The Roster stays underneath, so that it is always one instant step back. */
export function goTo(href: Destination['href']) {
  router.dismissTo('/');
  if (href !== '/') router.push(href);
}
