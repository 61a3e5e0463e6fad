import { groupBy, sumBy } from 'es-toolkit';

/** A victim or an attacker. NPCs and structures have no character, and some have only a ship. */
export interface Combatant {
  characterId: number | null;
  corporationId: number | null;
  allianceId: number | null;
  factionId: number | null;
  shipTypeId: number | null;
  weaponTypeId: number | null;
  /** Taken by a victim, dealt by an attacker. */
  damage: number;
  isFinalBlow: boolean | 0 | 1;
}

export interface LostItem {
  typeId: number;
  /** The game's number for a slot or a hold. */
  flag: number;
  isCopy: boolean;
  dropped: number;
  destroyed: number;
  contents?: LostItem[];
}

export interface Killmail {
  time: number;
  placeId: number;
  victim: Combatant & { shipTypeId: number };
  attackers: Combatant[];
  items: LostItem[];
}

export const quantityOf = ({ dropped, destroyed }: LostItem) => dropped + destroyed;

export const withContents = (items: readonly LostItem[]) =>
  items.flatMap((item) => [item, ...(item.contents ?? [])]);

export function tallyByType(items: readonly LostItem[]) {
  return Object.entries(groupBy(items, ({ typeId }) => typeId)).map(([typeId, stacks]) => ({
    typeId: Number(typeId),
    quantity: sumBy(stacks, quantityOf),
  }));
}

/** All that has a price, the hull included. A blueprint copy has none. */
export function goodsOf({ victim, items }: Killmail) {
  const hull = { typeId: victim.shipTypeId, flag: 0, isCopy: false, dropped: 0, destroyed: 1 };
  return tallyByType([hull, ...withContents(items).filter(({ isCopy }) => !isCopy)]);
}
