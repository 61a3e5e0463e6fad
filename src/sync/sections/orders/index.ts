import type { Section } from '../../section';

export const orderSections: Section[] = [];
