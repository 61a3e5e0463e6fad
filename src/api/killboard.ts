import { z } from 'zod';
import { MINUTE, SECOND, type Clock } from '@/features/time';
import { Failure, Postponed } from './failures';
import type { Send } from './host';
import { id, maybe, readRows } from './replyBody';

const PAUSE = SECOND;
// Its queries wait in a queue of their own.
const TIMEOUT = MINUTE;

const listing = z
  .object({ killmail_id: id, zkb: z.object({ hash: z.string(), totalValue: maybe(z.number()) }) })
  .transform(({ killmail_id, zkb }) => ({
    id: killmail_id,
    hash: zkb.hash,
    value: zkb.totalValue,
  }));

export type KillboardListing = z.infer<typeof listing>;

export interface Killboard {
  /** Newest first. Throws `Postponed` within a second of the last request. */
  listPage(characterId: number, page: number): Promise<KillboardListing[]>;
}

export function createKillboard(send: Send, clock: Clock): Killboard {
  let isBusy = false;
  // The app may have been restarted just after a request.
  let answeredAt = clock.now();

  return {
    async listPage(characterId, page) {
      if (isBusy) throw new Postponed(clock.now() + PAUSE);
      if (Math.abs(clock.now() - answeredAt) < PAUSE) throw new Postponed(answeredAt + PAUSE);
      isBusy = true;
      try {
        const path = `/api/characterID/${characterId}/page/${page}/`;
        const reply = await send({ path, timeout: TIMEOUT });
        if (reply.status !== 200) throw new Failure('server', reply.status);
        return readRows(listing, reply.text).rows;
      } finally {
        isBusy = false;
        answeredAt = clock.now();
      }
    },
  };
}
