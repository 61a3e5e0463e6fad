import { ExpoRoot } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Backdrop, ErrorState, UiRoot } from '@/components/ui';
import { keepSynced } from '@/sync/keepSynced';
import type { Core } from './core';
import { Providers } from './Providers';
import { routes } from './routes';

function Screens({ core }: { core: Core }) {
  useEffect(hideSplash, []);
  useEffect(() => keepSynced(core), [core]);
  return <ExpoRoot context={routes} />;
}

function CouldNotOpen({ onRetry }: { onRetry(): void }) {
  useEffect(hideSplash, []);
  return (
    <UiRoot>
      <Backdrop>
        <ErrorState onRetry={onRetry} />
      </Backdrop>
    </UiRoot>
  );
}

export function MusterRoot({ open }: { open(): Promise<Core> }) {
  const [core, setCore] = useState<Core | 'opening' | 'failed'>('opening');
  useEffect(() => {
    if (core === 'opening') open().then(setCore, () => setCore('failed'));
  }, [core, open]);

  if (core === 'opening') return null;
  if (core === 'failed') return <CouldNotOpen onRetry={() => setCore('opening')} />;
  return (
    <Providers core={core}>
      <Screens core={core} />
    </Providers>
  );
}
