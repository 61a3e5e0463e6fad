import { editSteps, insertPlan, readPlans, renamePlan } from '@/db/plans';
import { readSkills } from '@/db/skills/catalogue';
import { chooseClone, readSkillSheets } from '@/db/skills/sheets';
import { catalogueOf } from '@/features/skills/catalogue';
import { effortFor } from '@/features/skills/effort';
import { levelsUpTo } from '@/features/skills/steps';
import { traineeOf } from '@/features/skills/trainee';
import { MINUTE } from '@/features/time';
import { removeCharacter } from '@/sync/signIn/removeCharacter';
import { aPilot } from '~/dev/standIn/world/builders';
import { idOf } from '~/dev/standIn/world/generate/catalogue';
import { launch, NOW } from '../support/launch';

const GUNNERY = idOf('Gunnery');
const steps = levelsUpTo({ skillId: GUNNERY, level: 3 });

const withSkill = (name, trained, active, sp) => ({
  total_sp: sp,
  skills: [
    {
      skill_id: idOf(name),
      trained_skill_level: trained,
      active_skill_level: active,
      skillpoints_in_skill: sp,
    },
  ],
});

test('implants count once, as the game includes them in the attributes', async () => {
  const pilot = aPilot({
    attributes: { charisma: 21, intelligence: 25, memory: 21, perception: 28, willpower: 24 },
    implants: [idOf('Ocular Filter - Standard'), idOf('Neural Boost - Standard')],
    skills: withSkill('Gunnery', 2, 2, 5600),
  });
  const { db } = await launch({ pilots: [pilot] });
  const catalogue = catalogueOf(await readSkills(db));
  const [sheet] = await readSkillSheets(db, [pilot.id]);
  expect(effortFor(steps, traineeOf(sheet, [], catalogue, NOW), catalogue)).toEqual({
    sp: 2400,
    time: 60 * MINUTE,
  });
});

test('an Alpha is told by a skill that was not asked about, and can be overruled', async () => {
  const alpha = aPilot({ skills: withSkill('Drones', 5, 3, 256_000) });
  const omega = aPilot({ skills: withSkill('Drones', 5, 5, 256_000) });
  const { db } = await launch({ pilots: [alpha, omega] });
  await chooseClone(db, alpha.id, 'omega');
  await chooseClone(db, omega.id, 'alpha');
  await chooseClone(db, omega.id, null);
  expect(await readSkillSheets(db, null, [GUNNERY])).toMatchObject([
    { characterId: alpha.id, reported: [], hasCappedSkill: true, chosenClone: 'omega' },
    { characterId: omega.id, reported: [], hasCappedSkill: false, chosenClone: null },
  ]);
});

test('a plan keeps its edits, refuses a blank name, and outlives its character', async () => {
  const pilot = aPilot();
  const app = await launch({ pilots: [pilot] });
  await insertPlan(app.db, { id: 'a', name: 'Guns', characterId: pilot.id, createdAt: NOW, steps });
  await editSteps(app.db, 'a', (stored) => stored.slice(0, 2));
  await renamePlan(app.db, 'a', ` Bob's "guns" `);
  await expect(renamePlan(app.db, 'a', ' ')).rejects.toThrow('Give the plan a name.');

  await removeCharacter(app.core, pilot.id);
  expect(await readPlans(app.db)).toEqual([
    { id: 'a', name: `Bob's "guns"`, characterId: null, createdAt: NOW, steps: steps.slice(0, 2) },
  ]);
});
