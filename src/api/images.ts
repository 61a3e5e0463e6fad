import type { OwnerKind } from '@/features/owners';

const SERVED_SIZES = [32, 64, 128, 256, 512];
const LARGEST = 1024;

/** Blueprints have no `icon`, and only ships and the like have a `render`. */
export type TypePicture = 'icon' | 'render' | 'bp' | 'bpc' | 'relic';

const sizeFor = (pixels: number) => SERVED_SIZES.find((size) => size >= pixels) ?? LARGEST;

export function createImages(url: string) {
  return {
    owner: (kind: OwnerKind, id: number, pixels: number) =>
      `${url}/${kind}s/${id}/${kind === 'character' ? 'portrait' : 'logo'}?size=${sizeFor(pixels)}`,
    type: (id: number, picture: TypePicture, pixels: number) =>
      `${url}/types/${id}/${picture}?size=${sizeFor(pixels)}`,
  };
}
