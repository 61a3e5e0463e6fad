import type { OwnerKind } from '@/features/owners';

type Pixels = 32 | 64 | 128 | 256 | 512 | 1024;

/** Blueprints and relics have no `icon`, and only ships and the like have a `render`. */
type TypePicture = 'icon' | 'render' | 'bp' | 'bpc' | 'relic';

export function createImages(url: string) {
  return {
    owner: (kind: OwnerKind, id: number, size: Pixels) =>
      `${url}/${kind}s/${id}/${kind === 'character' ? 'portrait' : 'logo'}?size=${size}`,
    type: (id: number, picture: TypePicture, size: Pixels) =>
      `${url}/types/${id}/${picture}?size=${size}`,
  };
}
