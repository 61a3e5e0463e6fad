import { affiliation } from './affiliation';
import { corporationProfiles } from './corporationProfiles';
import { names } from './names';
import { prices } from './prices';
import { structures } from './structures';

export const universeSections = [prices, affiliation, corporationProfiles, names, structures];
