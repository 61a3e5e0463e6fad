import { clamp } from 'es-toolkit';
import { use, useEffect, useState } from 'react';
import { SECOND } from '@/features/time';
import { useCore, VisibleContext } from './core';

/** The time, renewed at each step. Ask for seconds only in the small part that shows them. */
export function useNow(step = 15 * SECOND): number {
  const { clock } = useCore().services;
  const isVisible = use(VisibleContext);
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    if (!isVisible) return;
    const nextStep = now - (now % step) + step;
    return clock.after(clamp(nextStep - clock.now(), 1, step), () => setNow(clock.now()));
  }, [clock, isVisible, now, step]);

  return now;
}
