import type { Locator, Page } from '@playwright/test';
import { CAST } from '~/dev/standIn/world/generate';
import { idOf } from '~/dev/standIn/world/generate/catalogue';

type Tap = (page: Page) => Locator;

/** A screen, or what some taps on a phone open from it. */
export interface Stop {
  name: string;
  path: string;
  taps: Tap[];
  /** What it taps is at the end of a long list. */
  isAtEnd?: boolean;
}

const stop = (name: string, path: string, ...taps: Tap[]): Stop => ({ name, path, taps });
const part =
  (testId: string): Tap =>
  (page) =>
    page.getByTestId(testId);
const control =
  (role: 'button' | 'radio' | 'tab') =>
  (name: string | RegExp): Tap =>
  (page) =>
    page.getByRole(role, { name });
const [button, view, tab] = [control('button'), control('radio'), control('tab')];

const CHARACTER = `/character/${CAST.veteran.id}`;
const SKILL = `/skills/${idOf('Capital Ships')}`;
const SHIP = `/ships/${idOf('Guardian')}`;
const plan: Tap = (page) => page.getByTestId('plan-list').getByText(/fleet/);
const holder: Tap = (page) => page.getByTestId('asset-row').getByRole('button');

/** These open with nobody signed in, too. */
export const ROUTES = [
  stop('roster', '/'),
  ...[
    'agenda',
    'stats',
    'skills',
    'ships',
    'plans',
    'killmails',
    'corporations',
    'accounts',
    'settings',
  ].map((name) => stop(name, `/${name}`)),
  ...[
    'wealth',
    'training',
    'wallet',
    'orders',
    'contracts',
    'industry',
    'mining',
    'planets',
    'assets',
  ].map((name) => stop(name, `/stats/${name}`)),
  stop('skill', SKILL),
  stop('ship', SHIP),
  stop('import', '/plans/import'),
  stop('not found', '/nowhere'),
];

export const TABS = [
  ...['overview', 'queue', 'skills', 'plans', 'wallet', 'assets', 'killmails'].map((name) =>
    stop(`character ${name}`, `${CHARACTER}/${name}`)
  ),
  stop('character industry', `/character/${CAST.industrialist.id}/industry`),
];

const DETAILS = [
  stop('skill farms', '/stats/training', tab('Skill farms')),
  stop('transactions', '/stats/wallet', view(/Transactions|Market/)),
  stop('sources', '/stats/wallet', view(/source/i)),
  stop('balances', '/stats/wallet', view('Balances')),
  stop('order slots', '/stats/orders', view('Slots')),
  stop('job slots', '/stats/industry', view('Slots')),
  stop('contract', '/stats/contracts', part('contract-row')),
  stop('asset place', '/stats/assets', part('asset-place')),
  stop('holder', `/stats/assets?owner=${CAST.veteran.id}`, part('asset-place'), holder),
  stop('killmail', '/killmails', part('killmail-row')),
  stop('all attackers', '/killmails', part('killmail-row'), button('Show all')),
  stop('plan', '/plans', plan),
  stop('plan order', '/plans', plan, button('Reorder')),
  stop('plan readiness', '/plans', plan, tab(/ready/i)),
  stop('plan advice', '/plans', plan, tab(/faster/i)),
];

const OVERLAYS = [
  stop('character switcher', '/agenda', part('header-switcher')),
  stop('refresh interval', '/settings', button('Refresh interval')),
  stop('owner sheet', '/stats/orders', part('owner-chip')),
  stop('kind sheet', '/stats/wallet', part('kind-chip')),
  stop('colony sheet', '/stats/planets', part('colony-row')),
  stop('ship filters', '/ships', button('Filters')),
  stop('level sheet', SKILL, button('Add to plan')),
  stop('plan menu', '/plans', plan, button('Plan options')),
  stop('plan name', '/plans', button('New plan')),
  stop('director sheet', '/corporations', button('Register director')),
  { ...stop('account', '/accounts', part('account-row')), isAtEnd: true },
  stop('removing a character', CHARACTER, button(/^Remove/)),
  stop('removing all data', '/settings', button('Remove all data')),
  stop('drawer', '/', button('Open menu')),
  stop('roster sort', '/', button('Sort the roster')),
  // Last, because the roster stays in this mode.
  stop('roster order', '/', button('Sort the roster'), button('Arrange my order')),
];

export const EVERY_STOP = [...ROUTES, ...TABS, ...DETAILS, ...OVERLAYS];
