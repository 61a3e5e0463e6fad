import { range } from 'es-toolkit';
import type { Core } from '@/bootstrap/core';
import { insertRows } from '@/db/bulk';
import { readWealth } from '@/db/wealth';
import { DAY, gameDay } from '@/features/time';
import { RANGES } from '@/features/wealth/history';

/** The share of today's figure that an owner held some days ago: slow growth on a swaying market. */
function shareHeld(ownerId: number, daysAgo: number) {
  const quirk = ownerId % 7;
  const growth = daysAgo * (0.0005 + quirk * 0.0004);
  const market = 0.005 * Math.sin(daysAgo / 1.9) + 0.002 * Math.sin(daysAgo * 1.3);
  const luck = 0.003 * Math.sin(daysAgo * (0.6 + quirk / 4));
  return 1 - growth - market - luck;
}

/** Gives the demo fleet a past month, which the game cannot serve. Recorded days are kept. */
export async function inventWealthHistory({ db, services }: Core) {
  const snapshots = (await readWealth(db))
    .filter(({ isWhole, isPriced }) => isWhole && isPriced)
    .flatMap(({ ownerId, wallet, assets }) =>
      range(1, RANGES.month.days + 1).map((daysAgo) => ({
        ownerId,
        day: gameDay(services.clock.now() - daysAgo * DAY),
        wallet: wallet * shareHeld(ownerId, daysAgo),
        assets: assets * shareHeld(ownerId, daysAgo),
      }))
    );
  await insertRows(db, 'wealthSnapshots', snapshots);
}
