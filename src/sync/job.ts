import type { EsiReply, EsiRequest } from '@/api/esi';
import { Failure } from '@/api/failures';
import type { GameApi } from '@/api/gameApi';
import type { Killboard } from '@/api/killboard';
import type { Route } from '@/api/route';
import { findActingDirector } from '@/db/directors';
import type { Db } from '@/db/tables';
import { NOBODY, type OwnerKind } from '@/features/owners';
import type { Settings } from '@/features/settings/settings';
import type { Clock } from '@/features/time';
import type { SettingsStore } from '@/stores/settings';

export interface SyncOwner {
  id: number;
  kind: OwnerKind | 'nobody';
}

export const nobody: SyncOwner = { id: NOBODY, kind: 'nobody' };

/** What a section may use while it runs for one owner. */
export interface Job {
  owner: SyncOwner;
  /** Whose token is sent: the character's own, or that of the corporation's acting director. */
  characterId: number | undefined;
  /** For reading. Never use it inside `write`, which holds the only connection. */
  db: Db;
  killboard: Killboard;
  now(): number;
  settings(): Settings;
  /** One request, within the game's limits. `pull` adds expiry, ETags and paging. */
  ask(route: Route, request?: EsiRequest): Promise<EsiReply>;
  /** One transaction. Screens wait for it, so keep it short. */
  write<T>(work: (tx: Db) => Promise<T>): Promise<T>;
}

export interface SyncTools {
  api: GameApi;
  db: Db;
  clock: Clock;
  settings: SettingsStore;
}

export interface JobControl {
  priority: number;
  isCancelled: boolean;
}

export class Cancelled extends Error {}

/** Resolves to null for a corporation that has no acting director. */
export async function openJob(
  { api, db, clock, settings }: SyncTools,
  owner: SyncOwner,
  control: JobControl
): Promise<Job | null> {
  let characterId = owner.kind === 'character' ? owner.id : undefined;
  if (owner.kind === 'corporation') {
    characterId = await findActingDirector(db, owner.id);
    if (characterId === undefined) return null;
  }

  function throwIfCancelled() {
    if (control.isCancelled) throw new Cancelled();
  }

  return {
    owner,
    characterId,
    db,
    killboard: api.killboard,
    now: () => clock.now(),
    settings: () => settings.getState(),
    ask: (route, request) =>
      api.esi.request(route, {
        characterId,
        priority: control.priority,
        beforeSend: throwIfCancelled,
        ...request,
        params: { ...ownerParams(owner), ...request?.params },
      }),
    async write(work) {
      try {
        return await db.transaction().execute((tx) => {
          throwIfCancelled();
          return work(tx);
        });
      } catch (error) {
        throw error instanceof Cancelled ? error : new Failure('storage');
      }
    },
  };
}

export const ownerParams = (owner: SyncOwner) => ({ [`${owner.kind}_id`]: owner.id });
