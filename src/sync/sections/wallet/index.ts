import type { Section } from '../../section';

export const walletSections: Section[] = [];
