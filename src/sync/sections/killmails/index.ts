import type { Section } from '../../section';
import { killmailDetails } from './details';
import { killboard } from './killboard';
import { recentKillmails } from './recent';

export const killmailSections: Section[] = [recentKillmails, killboard, killmailDetails];
