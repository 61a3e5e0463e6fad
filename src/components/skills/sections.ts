/** What every training time rests on. */
export const TRAINEE_SECTION_IDS = ['skills', 'queue', 'attributes'] as const;
