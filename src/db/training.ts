import { groupBy } from 'es-toolkit';
import type { OwnerIds } from '@/features/owners';
import type { HeldSkill, QueuedSkill } from '@/features/training/heldSkills';
import { trainingEndGiven, type QueueEntry } from '@/features/training/queue';
import { idList, replaceRows } from './bulk';
import { ownedBy } from './owners';
import type { Db } from './tables';

type ByCharacter<Row> = Partial<Record<number, Row[]>>;

export async function replaceQueue(db: Db, characterId: number, queue: QueueEntry[], now: number) {
  const before = await db
    .selectFrom('characters')
    .select('trainingEndsAt')
    .where('id', '=', characterId)
    .executeTakeFirstOrThrow();
  const trainingEndsAt = trainingEndGiven(queue, before.trainingEndsAt, now);
  await db
    .updateTable('characters')
    .set({ trainingEndsAt, isQueueKnown: 1 })
    .where('id', '=', characterId)
    .execute();
  await replaceRows(db, 'queueEntries', { characterId }, queue);
}

export async function readQueues(db: Db): Promise<ByCharacter<QueuedSkill>> {
  const entries = await db
    .selectFrom('queueEntries as entry')
    .leftJoin('itemTypes', 'itemTypes.id', 'entry.skillId')
    .leftJoin('skillTypes', 'skillTypes.id', 'entry.skillId')
    .leftJoin('skillLevels as held', (join) =>
      join
        .onRef('held.characterId', '=', 'entry.characterId')
        .onRef('held.skillId', '=', 'entry.skillId')
    )
    .selectAll('entry')
    .select(['itemTypes.name as skillName', 'skillTypes.rank', 'held.sp as reportedSp'])
    .orderBy('entry.characterId')
    .orderBy('entry.position')
    .execute();
  return groupBy(entries, ({ characterId }) => characterId);
}

/** Skills as the game reports them. Name the skills when asking about the whole roster. */
export async function readReportedSkills(
  db: Db,
  characterIds: OwnerIds,
  skillIds?: readonly number[]
): Promise<ByCharacter<HeldSkill>> {
  let query = db
    .selectFrom('characters')
    .crossJoin('skillLevels')
    .selectAll('skillLevels')
    .whereRef('characterId', '=', 'characters.id')
    .where(ownedBy('characters.id', characterIds));
  if (skillIds) query = query.where('skillId', 'in', idList(skillIds));
  return groupBy(await query.execute(), ({ characterId }) => characterId);
}
