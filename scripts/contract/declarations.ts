import { isEqual } from 'es-toolkit';
import type { Route } from '@/api/route';
import { BUCKET_SIZES } from '~/dev/standIn/esi/buckets';
import type { EsiRoute } from '~/dev/standIn/esi/route';
import { esiRoutes } from '~/dev/standIn/esi/routes';
import type { Operation } from './document';

function differences(facts: Record<string, [ours: unknown, documented: unknown]>): string[] {
  return Object.entries(facts)
    .filter(([, [ours, documented]]) => !isEqual(ours, documented))
    .map(
      ([fact, [ours = 'none', documented = 'none']]) =>
        `${fact} is ${ours}, and ${documented} in the document`
    );
}

const scopeOf = (operation: Operation) => operation.security[0]?.OAuth2[0];

function takes(operation: Operation, name: string): boolean {
  return operation.parameters.some(
    (parameter) => parameter.in === 'query' && parameter.name === name
  );
}

export function checkServedRoute(route: EsiRoute, operation: Operation): string[] {
  const limit = operation['x-rate-limit'];
  return differences({
    scope: [route.scope, scopeOf(operation)],
    'cache time': [route.cache === 'daily' ? undefined : route.cache, operation['x-cache-age']],
    'rate limit': [
      route.group && `${route.group} ${BUCKET_SIZES[route.group]}/15m`,
      limit && `${limit.group} ${limit['max-tokens']}/${limit['window-size']}`,
    ],
    role: [route.roles, operation['x-required-roles']],
    paging: [Boolean(route.isPaged), takes(operation, 'page')],
    'newer caching': [Boolean(route.isNewer), Boolean(operation['x-cache-mode'])],
  });
}

export function checkCalledRoute(route: Route, operation: Operation): string[] {
  const isServed = esiRoutes.some(
    ({ path, method }) => path === route.path && method === route.method
  );
  return [
    ...differences({
      scope: [route.scope, scopeOf(operation)],
      // Where the document names no cache time, the app is free to choose one.
      'cache time': [route.cacheSeconds, operation['x-cache-age'] ?? route.cacheSeconds],
    }),
    ...Object.keys(route.query ?? {})
      .filter((name) => !takes(operation, name))
      .map((name) => `it takes no "${name}" in its query`),
    ...(isServed ? [] : ['the stand-in does not serve it']),
  ];
}
