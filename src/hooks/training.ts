import { useState } from 'react';
import type { RosterCharacter } from '@/features/roster/character';
import { HOUR, SECOND } from '@/features/time';
import { trainingOf } from '@/features/training/standing';
import { useNow } from './useNow';

/** A character's training, live. It ticks by the second only while its countdown shows seconds. */
export function useTraining(character: RosterCharacter) {
  const [showsSeconds, setShowsSeconds] = useState(false);
  const now = useNow(showsSeconds ? SECOND : undefined);
  const training = trainingOf(character, now);
  const isInLastHour = training?.state === 'training' && training.current.endsAt - now < HOUR;
  if (isInLastHour !== showsSeconds) setShowsSeconds(isInLastHour);
  return { training, now };
}
