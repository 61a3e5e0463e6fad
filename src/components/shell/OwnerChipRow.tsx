import type { ComponentProps } from 'react';
import { useOwnerScope } from '@/hooks/ownerScope';
import { ChipRow } from '../ui';
import { OwnerChip } from './OwnerChip';

/** For a list whose only chip is the owner's. On a character's own tab it leaves no gap. */
export function OwnerChipRow(props: ComponentProps<typeof OwnerChip>) {
  if (!useOwnerScope().narrowTo) return null;
  return (
    <ChipRow>
      <OwnerChip {...props} />
    </ChipRow>
  );
}
