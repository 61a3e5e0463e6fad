import type { Section } from '../../section';

export const wealthSections: Section[] = [];
