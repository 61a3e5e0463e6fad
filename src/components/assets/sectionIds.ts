export const ASSET_SECTION_IDS = ['assets'] as const;
