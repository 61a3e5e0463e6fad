import { RACKS, type Bay } from './bays';
import { tallyByType, type LostItem } from './killmail';
import { itemsIn, slotsOf, type Wreck } from './wreck';

const STORES: Bay[][] = [['drones', 'fighterTubes', 'fighters'], ['cargo']];

/** The fit as EFT text, which the game and fitting tools import. Null when nothing was fitted. */
export function fitText(wreck: Wreck, fitName: string): string | null {
  const nameOf = (item?: Pick<LostItem, 'typeId'>) => item && wreck.types[item.typeId]?.name;

  const racks = RACKS.map((rack) =>
    slotsOf(wreck, rack)
      .filter(({ fitted }) => nameOf(fitted))
      .map(({ fitted, charges }) => [fitted, charges[0]].map(nameOf).filter(Boolean).join(', '))
      .join('\n')
  ).filter(Boolean);

  const stores = STORES.map((bays) =>
    tallyByType(bays.flatMap((bay) => itemsIn(wreck, bay)).filter(({ isCopy }) => !isCopy))
      .filter(nameOf)
      .map((stack) => `${nameOf(stack)} x${stack.quantity}`)
      .join('\n')
  ).filter(Boolean);

  const hull = nameOf({ typeId: wreck.shipTypeId });
  if (!hull || racks.length === 0) return null;
  return [`[${hull}, ${fitName}]\n${racks.join('\n\n')}`, ...stores].join('\n\n\n');
}
