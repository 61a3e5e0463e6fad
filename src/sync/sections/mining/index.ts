import type { Section } from '../../section';

export const miningSections: Section[] = [];
