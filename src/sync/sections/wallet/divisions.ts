import { z } from 'zod';
import { replaceRows } from '@/db/bulk';
import { single } from '../../replyShapes';
import { sectionOf } from '../../section';

const named = z.object({ division: z.number().optional(), name: z.string().trim().optional() });

export const divisions = sectionOf({
  id: 'divisions',
  label: 'wallet.sections.divisions',
  tier: 'details',
  routes: {
    corporation: {
      path: '/corporations/{corporation_id}/divisions',
      scope: 'esi-corporations.read_divisions.v1',
      cacheSeconds: 3600,
    },
  },
  reply: single(z.object({ wallet: z.array(named).default([]) })),
  store(tx, { wallet }, { owner }) {
    const renamed = wallet.flatMap(({ division, name }) =>
      division && name ? { division, name } : []
    );
    return replaceRows(tx, 'walletDivisions', { ownerId: owner.id }, renamed);
  },
});
