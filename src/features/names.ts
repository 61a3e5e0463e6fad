import { t } from '@/i18n';
import { ASSET_SAFETY_ID, isStructureId } from './ids';

// What to call a thing whose name the game has not given, since players never see an id.

export const typeLabel = (name: string | null | undefined) => name ?? t('shell.unknown.type');

export const skillLabel = (name: string | null | undefined) => name ?? t('shell.unknown.skill');

export const partyLabel = (name: string | null | undefined) => name ?? t('shell.unknown.party');

export interface NamedPlace {
  placeId: number | null;
  placeName: string | null;
  security?: number | null;
}

export function placeLabel({ placeId, placeName }: NamedPlace): string {
  if (placeId === ASSET_SAFETY_ID) return t('shell.assetSafety');
  return (
    placeName ?? t(isStructureId(placeId ?? 0) ? 'shell.unknown.structure' : 'shell.unknown.place')
  );
}
