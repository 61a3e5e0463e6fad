import type { Pilot } from '../types';
import type { Career } from './careers';
import type { Place } from './places';

/** How many of each a pilot has. A caller may set their totals across the roster. */
export interface Amounts {
  assets: number;
  journalRows: number;
  killmails: number;
  colonies: number;
  jobs: number;
}

export interface Training {
  /** Negative once the queue has run out. */
  endsIn: number;
  /** Entries that finished since the last log-in, which the skills do not show yet. */
  unapplied?: number;
  isPaused?: boolean;
}

/** The outline from which a pilot is generated. */
export interface Profile {
  id: number;
  name: string;
  account: string;
  blurb: string;
  career: Career;
  corporationId: number;
  home: Place;
  skillPoints: number;
  wallet: number;
  /** Left out for an empty queue. */
  training?: Training;
  amounts: Partial<Amounts & { orders: number; contracts: number }>;
  isDirector?: boolean;
  isAlpha?: boolean;
  /** In space, in a ship that the asset list leaves out. */
  isUndocked?: boolean;
}

export interface Member {
  profile: Profile;
  pilot: Pilot;
}
