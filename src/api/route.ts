import type { Scope } from '@/features/signIn/scopes';

export interface Route {
  /** As ESI's OpenAPI document writes it: `/characters/{character_id}/skills`. */
  path: string;
  method?: 'POST';
  /** Absent on a public route. */
  scope?: Scope;
  /** The documented cache time, for replies whose headers do not settle their lifetime. */
  cacheSeconds?: number;
  query?: RouteParams;
}

export type RouteParams = Record<string, string | number>;

export function pathOf(route: Route, params: RouteParams = {}, query: RouteParams = {}): string {
  const path = route.path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(params[name]))
  );
  const search = Object.entries({ ...route.query, ...query }).map((pair) => pair.join('='));
  return search.length > 0 ? `${path}?${search.join('&')}` : path;
}
