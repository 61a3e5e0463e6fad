import type { Section } from '../../section';

export const industrySections: Section[] = [];
