import { z } from 'zod';
import { replaceRows } from '@/db/bulk';
import { forgiveRefusal } from '@/db/directors';
import { single } from '../../replyShapes';
import { sectionOf, type Section } from '../../section';

const heldRoles = sectionOf({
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

/** A director whom the game has refused is tried again after each check of their roles. */
export const roles: Section = {
  ...heldRoles,
  async run(job) {
    const pulls = await heldRoles.run(job);
    await job.write((tx) => forgiveRefusal(tx, job.owner.id));
    return pulls;
  },
};
