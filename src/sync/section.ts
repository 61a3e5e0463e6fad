import type { Route } from '@/api/route';
import type { Tables } from '@/db/tables';
import type { PhraseKey } from '@/i18n';
import type { Job, SyncOwner } from './job';
import { pull, type Pulled, type Resource } from './pull';

/** Most urgent first. Each tier starts, for every owner, before the next, unless overdue. */
const TIERS = ['roster', 'deadlines', 'details', 'bulk', 'lookups', 'idle'] as const;

type Tier = (typeof TIERS)[number];

export const priorityOf = (tier: Tier) => -TIERS.indexOf(tier);

interface Heading {
  id: string;
  label: PhraseKey;
  tier: Tier;
  /** Sections of the same owner, from an earlier tier, that it lets finish first. */
  after?: readonly string[];
}

/** A part of an owner's data that syncs, fails and recovers by itself. */
export interface Section extends Heading {
  ownerKinds: readonly SyncOwner['kind'][];
  /** Every route that it may call, for `npm run check:contract`. */
  calls: readonly Route[];
  /** Present on a chore: the tables whose changes may give it work. */
  watches?: readonly (keyof Tables)[];
  /** On a chore: the sections whose runs may give it work, even those that change no table. */
  follows?: readonly string[];
  /** It is due again when the first of the things it pulled expires. */
  run(job: Job): Promise<Pulled[]>;
}

/** The usual section: one resource. */
export function sectionOf<Data>(definition: Heading & Resource<Data>): Section {
  const { id, label, tier, after, routes } = definition;
  return {
    id,
    label,
    tier,
    after,
    ownerKinds: Object.keys(routes) as SyncOwner['kind'][],
    calls: Object.values(routes),
    run: async (job) => [await pull(job, definition)],
  };
}

interface Chore extends Omit<Section, 'ownerKinds' | 'run'> {
  watches: readonly (keyof Tables)[];
  /** May resolve to how long it rests. To come back at a set time, throw `Postponed`. */
  run(job: Job): Promise<number | void>;
}

/**
 * A section that belongs to nobody and finds its work in the database. Unless it is resting, it
 * runs with every sync and whenever a table it watches changes. So long work is done a slice at a
 * time: writing one slice to a watched table brings the chore back for the next.
 */
export function choreOf(chore: Chore): Section {
  return {
    ...chore,
    ownerKinds: ['nobody'],
    async run(job) {
      const rest = await chore.run(job);
      return rest ? [{ expiresAt: job.now() + rest, skippedRows: 0 }] : [];
    },
  };
}
