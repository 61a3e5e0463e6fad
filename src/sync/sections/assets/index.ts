import type { Section } from '../../section';
import { assets } from './assets';
import { assetUpkeep } from './upkeep';

export const assetSections: Section[] = [assets, assetUpkeep];
