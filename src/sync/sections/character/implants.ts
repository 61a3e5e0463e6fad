import { id } from '@/api/replyBody';
import { replaceRows } from '@/db/bulk';
import { mention } from '@/db/names/mentions';
import { list } from '../../replyShapes';
import { sectionOf } from '../../section';

export const implants = sectionOf({
  id: 'implants',
  label: 'sync.sections.implants',
  tier: 'details',
  routes: {
    character: {
      path: '/characters/{character_id}/implants',
      scope: 'esi-clones.read_implants.v1',
      cacheSeconds: 120,
    },
  },
  reply: list(id, (typeId) => typeId),
  async store(tx, typeIds, { owner }) {
    const rows = typeIds.map((typeId) => ({ typeId }));
    await replaceRows(tx, 'implants', { characterId: owner.id }, rows);
    await mention(tx, { types: typeIds });
  },
});
