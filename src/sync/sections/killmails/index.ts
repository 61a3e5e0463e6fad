import type { Section } from '../../section';

export const killmailSections: Section[] = [];
