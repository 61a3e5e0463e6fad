import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { UiRoot } from '@/components/ui';
import { CoreContext } from '@/hooks/core';
import { liveReadsOf } from '@/hooks/liveReads';
import type { Core } from './core';
import { RosterProvider } from './RosterProvider';

export function Providers({ core, children }: { core: Core; children: ReactNode }) {
  return (
    <CoreContext value={core}>
      <QueryClientProvider client={liveReadsOf(core).queryClient}>
        <RosterProvider>
          <UiRoot>{children}</UiRoot>
        </RosterProvider>
      </QueryClientProvider>
    </CoreContext>
  );
}
