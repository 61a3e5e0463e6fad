import { TYPE } from '../gameData/ids';
import { ASSET_SAFETY_ID } from '../ids';

interface Item {
  itemId: number;
  typeId: number;
  quantity: number;
  isAssembled: boolean;
  isCopy: boolean;
  flag: string;
}

/** As the game lists it: `locationId` is a place or another item. */
export interface ListedItem extends Item {
  locationId: number;
}

/** A hangar is numbered depth first, so all that an item holds is the `insideCount` after it. */
export interface StowedItem extends Item {
  position: number;
  holderPosition: number | null;
  insideCount: number;
}

/** The place of goods that lead to none, such as two containers listed inside each other. */
export const NOWHERE = 0;

/** Kept free in every hangar, for when its root turns out to be the ship being flown. */
export const ROOT_POSITION = 0;

// A wrap that has been delivered does show: it lies in the hangar like a container, to be opened.
const isGoods = ({ typeId, locationId }: ListedItem) =>
  typeId === TYPE.assetSafetyWrap
    ? locationId !== ASSET_SAFETY_ID
    : typeId !== TYPE.office && typeId !== TYPE.alliance;

// A corporation's own structure is one of its items, yet a place to the goods that are kept there.
const FLAGS_AT_A_PLACE = ['OfficeFolder', 'CorpDeliveries'];

// Only the office is marked as impounded, yet it is the goods that are out of reach.
const takenFrom = ({ flag }: ListedItem, items: ListedItem[]) =>
  flag === 'Impounded' ? items.map((item) => ({ ...item, flag })) : items;

function listIn<Row>(lists: Map<number, Row[]>, key: number): Row[] {
  const list = lists.get(key) ?? [];
  if (list.length === 0) lists.set(key, list);
  return list;
}

/** An owner's goods by the root of their tree. Offices and wraps give way to what they hold. */
export function stowByRoot(listed: readonly ListedItem[]): Map<number, StowedItem[]> {
  const atPlaces = new Map<number, ListedItem[]>();
  const waiting = new Map<number, ListedItem[]>();
  for (const item of listed) {
    listIn(FLAGS_AT_A_PLACE.includes(item.flag) ? atPlaces : waiting, item.locationId).push(item);
  }

  // Contents are handed out once, which is what ends a cycle.
  function takeContents(id: number): ListedItem[] {
    const contents = waiting.get(id);
    if (contents) waiting.delete(id);
    return contents ?? [];
  }

  function stow(items: ListedItem[], hangar: StowedItem[], holderPosition: number | null) {
    for (const item of items) {
      const { itemId, typeId, quantity, isAssembled, isCopy, flag } = item;
      if (!isGoods(item)) {
        stow(takenFrom(item, takeContents(itemId)), hangar, holderPosition);
        continue;
      }
      const stowed = {
        itemId,
        typeId,
        quantity: isAssembled ? 1 : quantity,
        isAssembled,
        isCopy,
        flag,
        position: hangar.length + 1,
        holderPosition,
        insideCount: 0,
      };
      hangar.push(stowed);
      stow(takeContents(itemId), hangar, stowed.position);
      stowed.insideCount = hangar.length - stowed.position;
    }
  }

  const hangars = new Map<number, StowedItem[]>();
  const holderIds = new Set(listed.map(({ itemId }) => itemId).filter((id) => waiting.has(id)));
  const rootIds = [...waiting.keys()].filter((id) => !holderIds.has(id));
  for (const [placeId, items] of atPlaces) stow(items, listIn(hangars, placeId), null);
  for (const id of rootIds) stow(takeContents(id), listIn(hangars, id), null);
  for (const id of [...waiting.keys()]) stow(takeContents(id), listIn(hangars, NOWHERE), null);
  return new Map([...hangars].filter(([, items]) => items.length > 0));
}
