import { ExpoRoot } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { keepSynced } from '@/sync/keepSynced';
import type { Core } from './core';
import { CoreGate } from './CoreGate';
import { Providers } from './Providers';
import { routes } from './routes';
import type { SharedCore } from './sharedCore';

function Screens({ core }: { core: Core }) {
  useEffect(hideSplash, []);
  useEffect(() => keepSynced(core), [core]);
  return <ExpoRoot context={routes} />;
}

export function MusterRoot(shared: SharedCore) {
  return (
    <CoreGate {...shared}>
      {(core) => (
        <Providers core={core}>
          <Screens core={core} />
        </Providers>
      )}
    </CoreGate>
  );
}
