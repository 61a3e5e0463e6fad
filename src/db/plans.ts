import { groupBy } from 'es-toolkit';
import { planNameSchema, type Plan } from '@/features/plans/plan';
import type { Steps } from '@/features/skills/steps';
import { replaceRows } from './bulk';
import type { Db } from './tables';

/** Newest first, or only the one named. */
export async function readPlans(db: Db, planId?: string): Promise<Plan[]> {
  const every = db.selectFrom('plans');
  const chosen = planId === undefined ? every : every.where('id', '=', planId);
  const plans = await chosen.selectAll().orderBy('createdAt', 'desc').orderBy('name').execute();
  const entries = await db
    .selectFrom('planEntries')
    .selectAll()
    .where('planId', 'in', chosen.select('id'))
    .orderBy('planId')
    .orderBy('position')
    .execute();
  const entriesByPlan = groupBy(entries, ({ planId }) => planId);
  return plans.map((plan) => ({
    ...plan,
    steps: (entriesByPlan[plan.id] ?? []).map(({ skillId, level }) => ({ skillId, level })),
  }));
}

function replaceSteps(tx: Db, planId: string, steps: Steps) {
  const entries = steps.map(({ skillId, level }, position) => ({ position, skillId, level }));
  return replaceRows(tx, 'planEntries', { planId }, entries);
}

export async function insertPlan(tx: Db, { steps, name, ...plan }: Plan) {
  await tx
    .insertInto('plans')
    .values({ ...plan, name: planNameSchema.parse(name) })
    .execute();
  await replaceSteps(tx, plan.id, steps);
}

/** Edits the steps as stored, so that two quick edits both count. */
export async function editSteps(tx: Db, planId: string, edit: (steps: Steps) => Steps) {
  const steps = await tx
    .selectFrom('planEntries')
    .select(['skillId', 'level'])
    .where('planId', '=', planId)
    .orderBy('position')
    .execute();
  await replaceSteps(tx, planId, edit(steps));
}

export async function renamePlan(db: Db, planId: string, name: string) {
  await db
    .updateTable('plans')
    .set({ name: planNameSchema.parse(name) })
    .where('id', '=', planId)
    .execute();
}

export async function assignPlan(db: Db, planId: string, characterId: number) {
  await db.updateTable('plans').set({ characterId }).where('id', '=', planId).execute();
}

export async function deletePlan(db: Db, planId: string) {
  await db.deleteFrom('plans').where('id', '=', planId).execute();
}
