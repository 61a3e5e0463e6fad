import { aCorporation, aPilot, aWorld, JITA_4_4 } from '~/dev/standIn/world/builders';
import type { Asset } from '~/dev/standIn/world/businessBodies';

const TRITANIUM = 34;

export const pricedAt = (price: number) => [{ type_id: TRITANIUM, average_price: price }];

let lastItemId = 1_000_000_000_000;

export const aStack = (quantity: number): Asset => ({
  item_id: ++lastItemId,
  type_id: TRITANIUM,
  quantity,
  is_singleton: false,
  location_id: JITA_4_4,
  location_flag: 'Hangar',
  location_type: 'station',
});

/** A corporation worth 80,000,000 ISK, with two directors and a member worth 1,500,000 together. */
export function varnHoldings() {
  const corporation = aCorporation({
    name: 'Varn Holdings',
    ticker: 'VARN',
    memberCount: 1204,
    wallets: [1, 2, 3, 4, 5, 6, 7].map((division) => ({ division, balance: 10_000_000 })),
    assets: [{ ...aStack(2000), location_flag: 'CorpDeliveries' }],
  });
  const member = { corporationId: corporation.id };
  const director = { ...member, roles: ['Director'] };
  const ilsa = aPilot({ ...director, name: 'Ilsa Varn', wallet: 1_000_000, assets: [aStack(10)] });
  const doran = aPilot({ ...director, name: 'Doran Keth', wallet: 400_000 });
  const cael = aPilot({ ...member, name: 'Cael Rook', wallet: 50_000 });
  const world = aWorld({
    pilots: [ilsa, doran, cael],
    corporations: [corporation],
    prices: pricedAt(5000),
  });
  return { world, corporation, ilsa, doran, cael };
}
