import { z } from 'zod';
import { replaceRows } from '@/db/bulk';
import { single } from '../../replyShapes';
import { sectionOf } from '../../section';

export const roles = sectionOf({
  id: 'roles',
  label: 'sync.sections.roles',
  tier: 'details',
  routes: {
    character: {
      path: '/characters/{character_id}/roles',
      scope: 'esi-characters.read_corporation_roles.v1',
      cacheSeconds: 3600,
    },
  },
  reply: single(
    z
      .object({ roles: z.array(z.string()).default([]) })
      .transform((held) => ({ isDirector: held.roles.includes('Director') }))
  ),
  store: (tx, row, { owner }) => replaceRows(tx, 'roles', { characterId: owner.id }, [row]),
});
