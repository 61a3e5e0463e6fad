import type { Section } from '../../section';

export const topUpSections: Section[] = [];
