import type { Page } from '@playwright/test';
import { loadApp, pointAtStandIn, syncSettled } from '~/dev/node/appPage';
import { installSharedClock } from '~/dev/node/sharedClock';
import { createStandIn, type StandIn } from '~/dev/standIn/createStandIn';
import type { Listener } from '~/dev/standIn/network';
import { aWorld } from '~/dev/standIn/world/builders';
import type { Pilot, World } from '~/dev/standIn/world/types';
import { installNetworkSwitch } from './network';
import { remote } from './remote';
import { NOW } from './time';

interface LaunchOptions {
  /** Short for a world with only these pilots. */
  pilots?: Pilot[];
  world?: World;
  /** Who is on the roster and synced when the journey begins. Everyone, when left out. */
  signedIn?: boolean | Pilot[];
  path?: string;
}

export type Muster = Awaited<ReturnType<typeof openMuster>>;

/** One device with the app newly installed, and a stand-in of its own. */
export async function openMuster(page: Page, appUrl: string) {
  const clock = await installSharedClock(page.context(), NOW);
  const switchNetwork = await installNetworkSwitch(page);
  let standIn: StandIn | undefined;
  let listener: Listener | undefined;
  let mendNetwork: (() => void) | undefined;

  const muster = {
    now: clock.now,

    /** Lets the sync end first, since a jump would time out any request under way. */
    async advance(span: number) {
      await syncSettled(page);
      await clock.advance(span);
    },

    get standIn() {
      if (!standIn) throw new Error('There is no stand-in until `muster.launch` is called.');
      return standIn;
    },

    async launch({
      pilots = [],
      world = aWorld({ pilots }),
      signedIn = true,
      path = '/',
    }: LaunchOptions = {}) {
      standIn = createStandIn({ world, now: clock.now });
      listener = await standIn.listen();
      await pointAtStandIn(page.context(), listener.url);

      await muster.goto('/');
      await muster.signIn(signedIn === true ? world.pilots : signedIn || []);
      await muster.settled();
      if (path === '/') return;
      await muster.goto(path);
      await muster.settled();
    },

    /** Without the popup, and without waiting for the sync that follows. */
    async signIn(pilots: Pilot[], { asDirectors = false } = {}) {
      const picked = pilots.map(({ id }) => ({ id, isDirector: asDirectors }));
      await page.evaluate((each) => window.muster.signIn(each), picked);
    },

    /** Opens the app cold, as from a link. */
    goto: (path: string) => loadApp(page, new URL(path, appUrl).href),

    /** Kills the app and opens it again on the same screen. */
    restart: () => loadApp(page, page.url()),

    /** Comes back to the app from another one. */
    foreground: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),

    async setOnline(isOnline: boolean) {
      mendNetwork?.();
      if (!isOnline) mendNetwork = muster.standIn.faults.add({ effect: { noNetwork: true } });
      await switchNetwork(isOnline ? 'online' : 'offline');
    },

    settled: () => syncSettled(page),
    notifications: remote(page, 'notifications'),
    background: remote(page, 'background'),
    secrets: remote(page, 'secrets'),
    close: async () => listener?.close(),
  };
  return muster;
}
