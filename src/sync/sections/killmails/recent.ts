import { z } from 'zod';
import { id } from '@/api/replyBody';
import { linkKillmails } from '@/db/killmails/links';
import { ledger } from '../../replyShapes';
import { sectionOf } from '../../section';

const listing = z
  .object({ killmail_id: id, killmail_hash: z.string() })
  .transform((row) => ({ id: row.killmail_id, hash: row.killmail_hash }));

export const recentKillmails = sectionOf({
  id: 'killmails',
  label: 'killmails.sections.recent',
  tier: 'bulk',
  routes: {
    character: {
      path: '/characters/{character_id}/killmails/recent',
      scope: 'esi-killmails.read_killmails.v1',
      cacheSeconds: 300,
    },
  },
  reply: ledger(listing, (row) => row.id),
  store: (tx, listings, { owner }) => linkKillmails(tx, owner.id, listings),
});
