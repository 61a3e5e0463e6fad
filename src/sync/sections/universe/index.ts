import { affiliation } from './affiliation';
import { corporationProfiles } from './corporationProfiles';
import { names } from './names';
import { plexPrice } from './plexPrice';
import { prices } from './prices';
import { structures } from './structures';

export const universeSections = [
  prices,
  plexPrice,
  affiliation,
  corporationProfiles,
  names,
  structures,
];
