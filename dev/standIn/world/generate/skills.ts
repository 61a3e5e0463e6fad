import { clamp, sortBy, sumBy } from 'es-toolkit';
import { SKILL } from '@/features/gameData/ids';
import { MAX_LEVEL } from '@/features/training/skillPoints';
import type { Skills } from '../types';
import { idOf, requirementsOf, skillWithId, typesInGroup, typeWithId } from './catalogue';
import { times, type Context } from './context';
import { itemsOf } from './fit';
import { slotsNeeded } from './jobs';
import type { Profile } from './profile';
import { nth } from './random';
import { pointsAt, pointsOf, train, type Sheet, type Step } from './skillSheet';

const OUT_OF_REACH =
  /Capital|Titan|Dreadnought|Carrier|Doomsday|Fighter|Freighter|Lance|Vorton|EDENCOM|XL |Reconfig|Phenomena|Portal|Projector|Invulnerability/;

/** The skills that a pilot of this career might train. */
export const syllabusOf = ({ career }: Profile) =>
  career.skillGroups
    .flatMap(typesInGroup)
    .filter((skill) => !OUT_OF_REACH.test(skill.name))
    .map((skill) => skill.id);

/** The highest level that the pilot can use. An Alpha's caps are a likeness of the game's. */
export function levelCap({ isAlpha }: Profile, skillId: number): number {
  const { rank } = skillWithId(skillId);
  if (!isAlpha || rank === 1) return MAX_LEVEL;
  return rank <= 3 || typeWithId(skillId).name.endsWith(' Cruiser') ? 4 : 0;
}

const step = (skillId: number, level: number) => ({ skillId, level: clamp(level, 0, MAX_LEVEL) });

/** One slot comes free, and one is left spare where the skills reach that far. */
const slotSkills = (used: number, basic: number, advanced: number) => [
  step(basic, used),
  step(advanced, used - MAX_LEVEL),
];

/** What the pilot's ships, implants, jobs, colonies and orders could not exist without. */
function essentials(profile: Profile, implants: number[]): Step[] {
  const { colonies = 0, orders = 0 } = profile.amounts;
  const slots = slotsNeeded(profile);
  const equipment = profile.career.fits.flatMap((fit) => [
    idOf(fit.hull),
    ...itemsOf(fit).flatMap((item) => (item.flag === 'Cargo' ? [] : item.typeId)),
  ]);
  return [
    ...[...equipment, ...implants].flatMap(requirementsOf),
    ...slotSkills(slots.manufacturing, SKILL.massProduction, SKILL.advancedMassProduction),
    ...slotSkills(slots.science, SKILL.laboratoryOperation, SKILL.advancedLaboratoryOperation),
    ...slotSkills(slots.reactions, SKILL.massReactions, SKILL.advancedMassReactions),
    step(SKILL.interplanetaryConsolidation, colonies - 1),
    step(idOf('Command Center Upgrades'), colonies > 0 ? MAX_LEVEL : 0),
    step(SKILL.trade, Math.ceil(orders / 4)),
    step(SKILL.retail, Math.floor(orders / 8)),
    step(idOf('Infomorph Psychology'), profile.isAlpha ? 1 : 4),
    step(idOf('Corporation Management'), profile.isDirector ? 4 : 0),
    // Left from a spell as an Omega, and locked since.
    step(idOf('Interceptors'), profile.isAlpha ? 3 : 0),
  ];
}

const totalPoints = (sheet: Sheet) =>
  sumBy([...sheet], ([skillId, level]) => pointsAt({ skillId, level }));

/** Trains the essentials, then quick and favoured levels first until the points are spent. */
export function generateSheet({ random }: Context, profile: Profile, implants: number[]): Sheet {
  const sheet: Sheet = new Map();
  for (const essential of essentials(profile, implants)) train(sheet, essential);

  const specialities = typesInGroup(nth(profile.career.skillGroups, 0)).map((skill) => skill.id);
  const wishes = syllabusOf(profile)
    .filter((skillId) => specialities.includes(skillId) || random.chance(0.85))
    .flatMap((skillId) => {
      const keenness = specialities.includes(skillId) ? 4 : 1;
      const reluctance = random.around(skillWithId(skillId).rank / keenness, 5);
      return times(levelCap(profile, skillId), (below) => ({
        ...step(skillId, below + 1),
        order: reluctance * 1.8 ** below,
      }));
    });

  let points = totalPoints(sheet);
  for (const wish of sortBy(wishes, ['order'])) {
    if (points >= profile.skillPoints) break;
    points += sumBy(train(sheet, wish), pointsOf);
  }
  return sheet;
}

export function skillsBody({ random }: Context, profile: Profile, sheet: Sheet): Skills {
  const skills = Array.from(sheet, ([skillId, level]) => ({
    skill_id: skillId,
    trained_skill_level: level,
    active_skill_level: Math.min(level, levelCap(profile, skillId)),
    skillpoints_in_skill: pointsAt({ skillId, level }),
  }));
  return {
    skills: sortBy(skills, ['skill_id']),
    total_sp: totalPoints(sheet),
    unallocated_sp: profile.skillPoints > 25e6 ? random.int(1, 50) * 12_500 : 0,
  };
}
