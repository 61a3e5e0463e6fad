import type { Services } from '@/bootstrap/services';
import { createEsi } from './esi';
import { connect } from './host';
import { createImages } from './images';
import { createKillboard } from './killboard';
import { openErrorBudget } from './limits/errorBudget';
import { createLogins } from './logins';
import { createSso } from './sso';
import { createTokenVault } from './tokenVault';

export type GameApi = Awaited<ReturnType<typeof openGameApi>>;

/** Every remote service that Muster talks to. */
export async function openGameApi(
  { hosts, http, clock, clientId, secrets, preferences }: Services,
  onSignedOut: (characterId: number) => Promise<void>
) {
  const sso = createSso(connect(hosts.sso, http, clock), clientId, clock);
  const logins = createLogins({ sso, vault: createTokenVault(secrets), clock, onSignedOut });
  const budget = await openErrorBudget(clock, preferences);
  return {
    authorizeUrl: `${hosts.sso.url}/v2/oauth/authorize`,
    exchangeCode: sso.exchangeCode,
    logins,
    esi: createEsi(connect(hosts.esi, http, clock), logins, budget, clock),
    killboard: createKillboard(connect(hosts.killboard, http, clock), clock),
    images: createImages(hosts.images.url),
  };
}
