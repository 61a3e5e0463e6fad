import type { NamedPlace } from '../names';
import type { Contract } from './contract';

/** The figure that a contract is about. A courier, or a wish to buy, pays a reward. */
export function headlineOf({ kind, price, reward }: Contract) {
  if (kind === 'courier' || reward > price) return { term: 'reward', value: reward } as const;
  return { term: 'price', value: price } as const;
}

interface Placed extends Contract {
  startName: string | null;
  endName: string | null;
  startSecurity: number | null;
  endSecurity: number | null;
}

/** Only a courier goes anywhere, though the game gives other contracts an end too. */
export function routeOf(contract: Placed): Record<'start' | 'end', NamedPlace | null> {
  const stop = (side: 'start' | 'end') => {
    const placeId = contract[`${side}Id`];
    return placeId === null
      ? null
      : { placeId, placeName: contract[`${side}Name`], security: contract[`${side}Security`] };
  };
  return { start: stop('start'), end: contract.kind === 'courier' ? stop('end') : null };
}
