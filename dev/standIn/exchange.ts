import type { Effect } from './faults';
import type { LogEntry } from './log';
import type { World } from './world/types';

/** What every service of one stand-in shares. */
export interface Setting {
  world: World;
  now(): number;
}

/** One request on its way through a service. */
export interface Exchange {
  entry: LogEntry;
  /** All the faults that apply to it, merged. */
  effect: Effect;
  /** The request's body. */
  text: string;
}

export type ServiceEnv = { Bindings: Exchange };
