import type { Section } from '../../section';

export const contractSections: Section[] = [];
