import type { Section } from '../../section';

export const assetSections: Section[] = [];
