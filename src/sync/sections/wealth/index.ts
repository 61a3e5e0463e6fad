import type { Section } from '../../section';
import { wealthHistory } from './history';

export const wealthSections: Section[] = [wealthHistory];
