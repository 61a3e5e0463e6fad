import type { Pilot, World } from '../world/types';
import type { RateGroup } from './buckets';

export interface Call {
  world: World;
  now: number;
  params: Record<string, string>;
  query: Record<string, string>;
  /** A path parameter as a number. */
  id(name: string): number;
  /** A POST's body: 1 to 1,000 distinct ids. */
  ids: number[];
}

export interface RouteFacts {
  /** As in the OpenAPI document. */
  path: string;
  method?: 'POST';
  scope?: string;
  /** Any one of these will do, and so will Director. */
  roles?: string[];
  /** Seconds, or until 11:05 UTC. A POST's reply does not show it. */
  cache?: number | 'daily';
  /** A route without one reports the error limit. */
  group?: RateGroup;
  /** Served by ESI's newer generation, which sends `max-age` and a bare 304. */
  isNewer?: boolean;
  isPaged?: boolean;
  /** One of the static data routes, which later compatibility dates lack. */
  isStatic?: boolean;
  /** When its reply last changed shape, if it has since 2020. */
  version?: string;
}

export interface EsiRoute extends RouteFacts {
  /** Throws unless this pilot may read it. Runs on every request, cached or not. */
  admit?(caller: Pilot, call: Call): void;
  read(call: Call): unknown;
}
