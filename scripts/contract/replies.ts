import { isEqual } from 'es-toolkit';
import { createStandIn } from '~/dev/standIn/createStandIn';
import type { EsiRoute } from '~/dev/standIn/esi/route';
import { signIn } from '~/dev/standIn/sso/signIn';
import type { World } from '~/dev/standIn/world/types';
import type { ApiDocument } from './document';
import { samplesFor } from './samples';

/** Asks a stand-in for everything that it has on this route, and stops at the first bad reply. */
export async function checkReplies(
  route: EsiRoute,
  world: World,
  document: ApiDocument
): Promise<string[]> {
  const standIn = createStandIn({ world, now: Date.now });
  let hasSeenData = false;

  for (const { address, pilotId, ids } of samplesFor(route, world)) {
    const tokens = route.scope && pilotId ? await signIn(standIn, pilotId) : undefined;
    const reply = await standIn.fetch(
      new Request(`http://localhost/esi${address}`, {
        headers: tokens && { Authorization: `Bearer ${tokens.access_token}` },
        ...(route.method && { method: route.method, body: JSON.stringify(ids) }),
      })
    );
    const body: unknown = await reply.json();
    const fault = document.faultIn(route, reply.status, body);
    if (fault) return [`at ${address}, ${fault}`];
    hasSeenData ||= reply.ok && !isEqual(body, []);
  }
  return hasSeenData ? [] : ['no reply held any data to check'];
}
