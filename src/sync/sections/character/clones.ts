import { z } from 'zod';
import { id, maybe, rowsOf, time } from '@/api/replyBody';
import { replaceRows } from '@/db/bulk';
import { mention } from '@/db/names/mentions';
import { single } from '../../replyShapes';
import { sectionOf } from '../../section';

const cloneSheet = z.object({
  home_location: maybe(z.object({ location_id: maybe(id) })),
  last_clone_jump_date: maybe(time),
  jump_clones: rowsOf(
    z.object({ jump_clone_id: id, location_id: id, name: maybe(z.string()), implants: z.array(id) })
  ),
});

export const clones = sectionOf({
  id: 'clones',
  label: 'sync.sections.clones',
  tier: 'details',
  routes: {
    character: {
      path: '/characters/{character_id}/clones',
      scope: 'esi-clones.read_clones.v1',
      cacheSeconds: 120,
    },
  },
  reply: single(cloneSheet, (sheet) => sheet.jump_clones.skippedRows),
  async store(tx, sheet, { owner }) {
    const character = { characterId: owner.id };
    const home = {
      placeId: sheet.home_location?.location_id ?? null,
      lastJumpAt: sheet.last_clone_jump_date,
    };
    const jumpClones = sheet.jump_clones.rows.map((clone) => ({
      cloneId: clone.jump_clone_id,
      name: clone.name || null,
      placeId: clone.location_id,
    }));
    const implants = sheet.jump_clones.rows.flatMap((clone) =>
      clone.implants.map((typeId) => ({ cloneId: clone.jump_clone_id, typeId }))
    );
    await replaceRows(tx, 'cloneHomes', character, [home]);
    await replaceRows(tx, 'jumpClones', character, jumpClones);
    await replaceRows(tx, 'jumpCloneImplants', character, implants);

    const types = implants.map(({ typeId }) => typeId);
    const places = [home, ...jumpClones].map(({ placeId }) => placeId);
    await mention(tx, { types, places }, owner.id);
  },
});
