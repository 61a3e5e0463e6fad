import { useImages } from '@/hooks/core';
import { useOwners } from '@/hooks/roster';
import type { OwnerKind } from '@/features/owners';
import { Avatar, type AvatarProps } from '../ui';

interface PortraitProps extends Omit<AvatarProps, 'name' | 'uri'> {
  id: number;
  /** Needed only for someone who is not one of the player's own. */
  name?: string;
  kind?: OwnerKind;
}

/** A character's portrait, or a corporation's logo. */
export function Portrait({ id, name, kind, ...avatar }: PortraitProps) {
  const own = useOwners().get(id);
  const uri = useImages().owner(
    kind ?? own?.kind ?? 'character',
    id,
    avatar.size === 'lg' ? 256 : 128
  );
  return <Avatar name={name ?? own?.name ?? ''} uri={uri} {...avatar} />;
}
