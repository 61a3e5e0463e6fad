import { useDeferredValue, type ReactNode } from 'react';

/** For the foot of a long page, which is then drawn once its top is on screen. */
export function Afterwards({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
