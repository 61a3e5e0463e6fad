import { useMemo, type ReactNode } from 'react';
import { listOwners } from '@/db/owners';
import { readRoster } from '@/db/roster';
import type { Db } from '@/db/tables';
import { OwnersContext, RosterContext } from '@/hooks/roster';
import { useRead } from '@/hooks/useRead';

const readEveryone = (db: Db) => Promise.all([readRoster(db), listOwners(db)]);

export function RosterProvider({ children }: { children: ReactNode }) {
  const { data, hasFailed } = useRead(readEveryone);
  const [roster, owners] = data ?? [];
  const ownersById = useMemo(() => new Map(owners?.map((owner) => [owner.id, owner])), [owners]);
  if (!roster && hasFailed) throw new Error('The roster could not be read.');
  if (!roster) return null;
  return (
    <OwnersContext value={ownersById}>
      <RosterContext value={roster}>{children}</RosterContext>
    </OwnersContext>
  );
}
