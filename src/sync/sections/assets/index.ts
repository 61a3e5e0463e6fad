import type { Section } from '../../section';
import { assets } from './assets';
import { ownNames } from './ownNames';
import { assetUpkeep } from './upkeep';

export const assetSections: Section[] = [assets, ownNames, assetUpkeep];
