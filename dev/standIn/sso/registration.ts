import { uniq } from 'es-toolkit';
import { esiRoutes } from '../esi/routes';

/** The app as its owner would have registered it with CCP. */
export const CLIENT_ID = 'muster-dev';
export const SCOPES = uniq(esiRoutes.flatMap((route) => route.scope ?? []));

export function isRegisteredCallback(address: string): boolean {
  return (
    address === 'eveauth-muster://callback' ||
    /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?([/?]|$)/.test(address)
  );
}
