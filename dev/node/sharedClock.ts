import type { BrowserContext } from '@playwright/test';

export type SharedClock = Awaited<ReturnType<typeof installSharedClock>>;

/** One running clock for a stand-in and a browser context. */
export async function installSharedClock(context: BrowserContext, start: number) {
  let offset = start - Date.now();
  await context.clock.install({ time: start });

  return {
    now: () => Date.now() + offset,
    /** Jumps ahead as a waking phone does: each timer that fell due fires once. */
    async advance(span: number) {
      offset += span;
      await context.clock.fastForward(span);
    },
  };
}
