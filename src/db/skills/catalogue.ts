import type { Skill, SkillLevel } from '@/features/skills/catalogue';
import { t } from '@/i18n';
import { idList } from '../bulk';
import type { Db } from '../tables';

/** The skills that each of these types needs directly, by type id. */
export async function readRequirements(db: Db, typeIds: readonly number[]) {
  const rows = await db
    .selectFrom('requiredSkills')
    .select(['typeId', 'skillId', 'level'])
    .where('typeId', 'in', idList(typeIds))
    .orderBy('typeId')
    .orderBy('position')
    .execute();
  const byType: Partial<Record<number, SkillLevel[]>> = {};
  for (const { typeId, ...required } of rows) (byType[typeId] ??= []).push(required);
  return byType;
}

/** Completes skills or hulls with their requirements, and a group where the game named none. */
export async function withRequirements<Type extends { id: number; groupName: string | null }>(
  db: Db,
  types: readonly Type[]
) {
  const typeIds = types.map(({ id }) => id);
  const requirements = await readRequirements(db, typeIds);
  return types.map((type) => ({
    ...type,
    groupName: type.groupName ?? t('skills.ungrouped'),
    requires: requirements[type.id] ?? [],
  }));
}

/** Every skill that can be trained, by name. */
export async function readSkills(db: Db): Promise<Skill[]> {
  const skills = await db
    .selectFrom('skillTypes')
    .innerJoin('itemTypes', 'itemTypes.id', 'skillTypes.id')
    .leftJoin('itemGroups', 'itemGroups.id', 'itemTypes.groupId')
    .selectAll('skillTypes')
    .select(['itemTypes.name', 'itemGroups.name as groupName'])
    .orderBy('itemTypes.name', (order) => order.collate('nocase'))
    .execute();
  return withRequirements(db, skills);
}
