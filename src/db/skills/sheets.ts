import type { OwnerIds } from '@/features/owners';
import type { CloneState, SkillSheet } from '@/features/skills/trainee';
import { ATTRIBUTES } from '@/features/training/attributes';
import { replaceRows } from '../bulk';
import { ownedBy } from '../owners';
import type { Db } from '../tables';
import { readReportedSkills } from '../training';

async function readAttributes(db: Db, characterIds: OwnerIds) {
  const rows = await db
    .selectFrom('attributes')
    .select(['characterId', ...ATTRIBUTES])
    .where(ownedBy('characterId', characterIds))
    .execute();
  return new Map(rows.map(({ characterId, ...attributes }) => [characterId, attributes]));
}

function listSynced(db: Db, characterIds: OwnerIds) {
  return db
    .selectFrom('skillTotals as synced')
    .leftJoin('chosenClones', 'chosenClones.characterId', 'synced.characterId')
    .select(({ exists, selectFrom }) => [
      'synced.characterId',
      'clone as chosenClone',
      exists(
        selectFrom('skillLevels')
          .select('skillId')
          .whereRef('skillLevels.characterId', '=', 'synced.characterId')
          .whereRef('activeLevel', '<', 'trainedLevel')
      ).as('hasCappedSkill'),
    ])
    .where(ownedBy('synced.characterId', characterIds))
    .execute();
}

/** One for each character whose skills have synced. For many characters, name the skills. */
export async function readSkillSheets(
  db: Db,
  characterIds: OwnerIds,
  skillIds?: readonly number[]
): Promise<SkillSheet[]> {
  const [synced, attributes, reported] = await Promise.all([
    listSynced(db, characterIds),
    readAttributes(db, characterIds),
    readReportedSkills(db, characterIds, skillIds),
  ]);
  return synced.map(({ characterId, chosenClone, hasCappedSkill }) => ({
    characterId,
    chosenClone,
    hasCappedSkill: Boolean(hasCappedSkill),
    attributes: attributes.get(characterId) ?? null,
    reported: reported[characterId] ?? [],
  }));
}

/** Null goes back to inferring it. */
export function chooseClone(tx: Db, characterId: number, clone: CloneState | null) {
  return replaceRows(tx, 'chosenClones', { characterId }, clone ? [{ clone }] : []);
}
