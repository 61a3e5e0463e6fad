import { CATEGORY } from '@/features/gameData/ids';
import { useImages } from '@/hooks/core';
import { Thumbnail, type ThumbnailProps } from '../ui';

interface TypeIconProps extends Omit<ThumbnailProps, 'uri'> {
  typeId: number;
  /** Needed wherever the type may be a blueprint, whose picture has another address. */
  categoryId?: number | null;
  isCopy?: boolean;
}

function pictureOf({ categoryId, isCopy }: TypeIconProps) {
  if (categoryId === CATEGORY.blueprint) return isCopy ? 'bpc' : 'bp';
  return categoryId === CATEGORY.relic ? 'relic' : 'icon';
}

export function TypeIcon(props: TypeIconProps) {
  const uri = useImages().type(props.typeId, pictureOf(props), 64);
  return <Thumbnail uri={uri} icon={props.icon} size={props.size} />;
}
