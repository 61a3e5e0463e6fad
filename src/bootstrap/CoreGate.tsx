import { useEffect, useState, type ReactNode } from 'react';
import { CrashBoundary } from '@/components/recovery/CrashBoundary';
import { RecoveryScreen, type Breakdown } from '@/components/recovery/RecoveryScreen';
import { NewerDatabase } from '@/db/migrations/migrate';
import type { Core } from './core';
import type { SharedCore } from './sharedCore';

const breakdownOf = (error: unknown): Breakdown =>
  error instanceof NewerDatabase ? 'newer' : 'unopened';

/** Shows the app once its database is open, and a way out when that or the whole app fails. */
export function CoreGate({
  open,
  erase,
  children,
}: SharedCore & { children(core: Core): ReactNode }) {
  const [core, setCore] = useState<Core | Breakdown | 'opening'>('opening');
  useEffect(() => {
    if (core === 'opening') open().then(setCore, (error) => setCore(breakdownOf(error)));
  }, [core, open]);

  const reopen = () => setCore('opening');
  const recoveryFrom = (breakdown: Breakdown) => (
    <RecoveryScreen breakdown={breakdown} onRetry={reopen} onErase={() => erase().then(reopen)} />
  );

  if (core === 'opening') return null;
  if (typeof core === 'string') return recoveryFrom(core);
  return <CrashBoundary fallback={() => recoveryFrom('crashed')}>{children(core)}</CrashBoundary>;
}
