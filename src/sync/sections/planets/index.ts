import type { Section } from '../../section';

export const planetSections: Section[] = [];
