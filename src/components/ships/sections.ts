import { TRAINEE_SECTION_IDS } from '../skills/sections';

export const SHIP_SECTION_IDS = [...TRAINEE_SECTION_IDS, 'assets'] as const;
