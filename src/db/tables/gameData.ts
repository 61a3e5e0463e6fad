import type { BundleRow, Edition } from '@/features/gameData/bundle';
import type { Flag } from './columns';

/** A bundled row, or one that the device knows by name alone and so lacks these columns. */
type PerhapsWithout<Row, Column extends keyof Row> = Omit<Row, Column> & {
  [Each in Column]: Row[Each] | null;
};

export interface GameDataTables extends Omit<BundleRow, 'itemTypes' | 'solarSystems' | 'places'> {
  /** One row: which bundle the other tables were seeded from. */
  gameDataEdition: Edition;
  itemTypes: Omit<
    PerhapsWithout<BundleRow['itemTypes'], 'groupId' | 'categoryId'>,
    'isPublished'
  > & {
    isPublished: Flag;
  };
  solarSystems: PerhapsWithout<BundleRow['solarSystems'], 'regionId' | 'security'>;
  /** Wherever something can be: a station, a structure, a planet, or a system's open space. */
  places: PerhapsWithout<BundleRow['places'], 'systemId'>;
}
