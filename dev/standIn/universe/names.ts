import { STARTER_CORPORATION } from '../world/builders';
import type { Name, World } from '../world/types';
import { bundled } from './bundled';
import { findStation, findSystem, findType } from './staticData';

type Finder = (world: World, id: number) => { name: string } | undefined;

const STATIC_FINDERS: [Name['category'], Finder][] = [
  ['inventory_type', findType],
  ['station', findStation],
  ['solar_system', findSystem],
  ['region', (_, id) => bundled().regions.get(id)],
];

function staticName(world: World, id: number): Name | undefined {
  for (const [category, find] of STATIC_FINDERS) {
    const match = find(world, id);
    if (match) return { id, name: match.name, category };
  }
  return undefined;
}

/** Leaves out the ids that have no name here, which include planets and structures. */
export function resolveNames(world: World, ids: number[]): Name[] {
  const wanted = new Set(ids);
  const isWanted = ({ id }: { id: number }) => wanted.has(id);
  const parties: Name[] = [
    STARTER_CORPORATION,
    ...world.names.filter(isWanted),
    ...world.pilots
      .filter(isWanted)
      .map(({ id, name }): Name => ({ id, name, category: 'character' })),
    ...world.corporations
      .filter(isWanted)
      .map(({ id, name, ticker }): Name => ({ id, name, ticker, category: 'corporation' })),
  ];
  const known = new Map(parties.map((party) => [party.id, party]));
  return ids.flatMap((id) => known.get(id) ?? staticName(world, id) ?? []);
}
