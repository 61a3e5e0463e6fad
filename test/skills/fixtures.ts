import { seedGameData } from '@/db/gameData/seed';
import { openDatabase } from '@/db/openDatabase';
import { readHullTypes } from '@/db/ships';
import { readSkills } from '@/db/skills/catalogue';
import { hullsOf } from '@/features/ships/hull';
import { catalogueOf, levelNameOf } from '@/features/skills/catalogue';
import { traineeOf } from '@/features/skills/trainee';
import { openNodeSqlite } from '~/dev/node/nodeSqlite';
import { idOf } from '~/dev/standIn/world/generate/catalogue';

export const EVEN = { charisma: 20, intelligence: 20, memory: 20, perception: 20, willpower: 20 };

/** The bundled skills and hulls as the app reads them, filled in before the first test. */
export const game = {};

beforeAll(async () => {
  const connection = openNodeSqlite();
  const { db } = await openDatabase(connection);
  await seedGameData(db);
  game.catalogue = catalogueOf(await readSkills(db));
  game.hulls = hullsOf(await readHullTypes(db), game.catalogue);
  await connection.close();
});

export const at = (name, level) => ({ skillId: idOf(name), level });

export const hullNamed = (name) => game.hulls.find((hull) => hull.name === name);

export const named = (steps) => steps.map((step) => levelNameOf(step, game.catalogue));

export const held = ({ skillId, level }, more) => ({
  skillId,
  trainedLevel: level,
  activeLevel: level,
  sp: 0,
  ...more,
});

export function aTrainee({ queue = [], now = 0, ...sheet } = {}) {
  const blank = {
    characterId: 1,
    reported: [],
    attributes: EVEN,
    hasCappedSkill: false,
    chosenClone: null,
  };
  return traineeOf({ ...blank, ...sheet }, queue, game.catalogue, now);
}
