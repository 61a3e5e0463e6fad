import type { Section } from '../../section';
import { divisions } from './divisions';
import { journal } from './journal';
import { transactions } from './transactions';

export const walletSections: Section[] = [divisions, journal, transactions];
