import { useMemo } from 'react';
import { useActiveCharacter } from '@/hooks/roster';
import { Screen, type ScreenProps } from '../shell/Screen';

/** A screen that reports on, and refreshes, the active character alone. */
export function ActiveCharacterScreen(props: Omit<ScreenProps, 'ownerIds'>) {
  const activeId = useActiveCharacter()[0]?.id;
  const ownerIds = useMemo(() => (activeId === undefined ? [] : [activeId]), [activeId]);
  return <Screen {...props} ownerIds={ownerIds} />;
}
