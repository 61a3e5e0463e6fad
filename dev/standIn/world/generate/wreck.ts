import { memoize, sumBy } from 'es-toolkit';
import { TYPE } from '@/features/gameData/ids';
import type { KillmailItem, Victim } from '../types';
import { idOf } from './catalogue';
import { learningSet } from './clones';
import { isk, times, type Context } from './context';
import { CARGO_FLAG_ID, itemsOf, type Fit } from './fit';
import { blueprintOf, GOODS } from './goods';

export type Wreck = Required<Pick<Victim, 'ship_type_id' | 'damage_taken' | 'items'>>;

const IMPLANT_FLAG_ID = 89;
const BLUEPRINT_COPY = 2;

const fittedItems = memoize(itemsOf);

function lost({ random }: Context, typeId: number, flag: number, quantity: number): KillmailItem {
  const isRig = flag >= 92 && flag <= 99;
  const canDrop = !isRig && flag !== IMPLANT_FLAG_ID;
  return canDrop && random.chance(0.5)
    ? { item_type_id: typeId, flag, singleton: 0, quantity_dropped: quantity }
    : { item_type_id: typeId, flag, singleton: 0, quantity_destroyed: quantity };
}

/** A container's contents share its fate. */
function lostContainer(context: Context): KillmailItem {
  const { random } = context;
  const container = lost(context, idOf('Small Standard Container'), CARGO_FLAG_ID, 1);
  const fate = container.quantity_dropped ? 'quantity_dropped' : 'quantity_destroyed';
  const content = (typeId: number, quantity: number, singleton = 0) => ({
    item_type_id: typeId,
    flag: 0,
    singleton,
    [fate]: quantity,
  });
  const salvage = times(2, () => content(random.pick(GOODS.salvage), random.int(2, 60)));
  return { ...container, items: [...salvage, content(blueprintOf('Raven'), 1, BLUEPRINT_COPY)] };
}

export function shipWreck(context: Context, fit: Fit, hasContainer: boolean): Wreck {
  const hullId = idOf(fit.hull);
  const items = fittedItems(fit).map((item) =>
    lost(context, item.typeId, item.flagId, item.quantity)
  );
  // Dearer hulls are, by and large, the tougher ones.
  const hitPoints = 18 * context.priceOf(hullId) ** 0.41;
  return {
    ship_type_id: hullId,
    damage_taken: Math.round(context.random.around(hitPoints, 1.4)),
    items: hasContainer ? [...items, lostContainer(context)] : items,
  };
}

export const capsuleWreck = (context: Context): Wreck => ({
  ship_type_id: TYPE.capsule,
  damage_taken: context.random.int(390, 520),
  items: learningSet('Basic').map((typeId) => lost(context, typeId, IMPLANT_FLAG_ID, 1)),
});

export function valueOf({ priceOf }: Context, wreck: Wreck): number {
  const itemValue = (item: KillmailItem): number => {
    const each = item.singleton === BLUEPRINT_COPY ? 0 : priceOf(item.item_type_id);
    const quantity = item.quantity_dropped ?? item.quantity_destroyed ?? 0;
    return each * quantity + sumBy(item.items ?? [], itemValue);
  };
  return isk(priceOf(wreck.ship_type_id) + sumBy(wreck.items, itemValue));
}
