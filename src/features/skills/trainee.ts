import type { Attributes } from '../training/attributes';
import {
  withFinishedLevels,
  type HeldSkill,
  type HeldSkills,
  type QueuedSkill,
} from '../training/heldSkills';
import { isFinished, levelProgress, spPerHour } from '../training/queue';
import { skillPointsAt } from '../training/skillPoints';
import type { Skill, SkillCatalogue, SkillLevel } from './catalogue';

export type CloneState = 'alpha' | 'omega';

/** What is stored about a character whose skills have synced. */
export interface SkillSheet {
  characterId: number;
  reported: readonly HeldSkill[];
  attributes: Attributes | null;
  /** Whether any skill at all, reported here or not, is active below its trained level. */
  hasCappedSkill: boolean;
  chosenClone: CloneState | null;
}

/** All that decides how long a character takes to train something, at one moment. */
export interface Trainee {
  skills: HeldSkills;
  /** Implants included. Null until they have synced. */
  attributes: Attributes | null;
  isAlpha: boolean;
  /** The highest level still in the queue, by skill. */
  queuedLevels: ReadonlyMap<number, number>;
  inTraining: SkillLevel | null;
}

export interface RosterTrainee extends Trainee {
  characterId: number;
  inferredClone: CloneState;
  chosenClone: CloneState | null;
}

/** Stands in where there is no character: everything is left to train, at no known rate. */
export const NEWCOMER: Trainee = {
  skills: new Map(),
  attributes: null,
  isAlpha: false,
  queuedLevels: new Map(),
  inTraining: null,
};

const ALPHA_RATE = 0.5;
const FASTEST_ALPHA_QUEUE = 0.55;

export function spPerMinute(
  skill: Pick<Skill, 'primaryAttribute' | 'secondaryAttribute'>,
  attributes: Attributes,
  isAlpha: boolean
): number {
  const rate = attributes[skill.primaryAttribute] + attributes[skill.secondaryAttribute] / 2;
  return isAlpha ? rate * ALPHA_RATE : rate;
}

export const trainedLevelOf = ({ skills }: Trainee, skillId: number) =>
  skills.get(skillId)?.trainedLevel ?? 0;

function runsAtAlphaRate(
  entry: QueuedSkill,
  { attributes }: SkillSheet,
  catalogue: SkillCatalogue
) {
  const skill = catalogue.get(entry.skillId);
  const hourly = spPerHour(entry);
  if (!skill || !attributes || !hourly) return false;
  return hourly / 60 <= spPerMinute(skill, attributes, false) * FASTEST_ALPHA_QUEUE;
}

/** The game reports a skill's points as of the last log-in. This adds those gained since. */
function withPointsSoFar(skills: HeldSkills, entry: QueuedSkill, now: number): HeldSkills {
  const { skillId, level, rank } = entry;
  const held = skills.get(skillId) ?? { skillId, trainedLevel: 0, activeLevel: 0, sp: 0 };
  const levelStartSp = skillPointsAt(rank ?? 0, level - 1);
  const levelEndSp = skillPointsAt(rank ?? 0, level);
  const trainingStartSp = entry.trainingStartSp ?? held.sp;
  const progress = levelProgress({ ...entry, levelStartSp, levelEndSp, trainingStartSp }, now);
  const sp = Math.round(levelStartSp + progress * (levelEndSp - levelStartSp));
  return new Map(skills).set(skillId, { ...held, sp: Math.max(held.sp, sp) });
}

export function traineeOf(
  sheet: SkillSheet,
  queue: readonly QueuedSkill[],
  catalogue: SkillCatalogue,
  now: number
): RosterTrainee {
  const { characterId, attributes, chosenClone } = sheet;
  const queued = queue.filter((entry) => !isFinished(entry, now));
  const [next] = queued;
  const skills = withFinishedLevels(sheet.reported, queue, now);
  const seemsAlpha = sheet.hasCappedSkill || (next && runsAtAlphaRate(next, sheet, catalogue));
  const inferredClone = seemsAlpha ? 'alpha' : 'omega';
  return {
    characterId,
    attributes,
    skills: next ? withPointsSoFar(skills, next, now) : skills,
    inferredClone,
    chosenClone,
    isAlpha: (chosenClone ?? inferredClone) === 'alpha',
    queuedLevels: new Map(queued.map(({ skillId, level }) => [skillId, level])),
    inTraining: next && next.endsAt !== null ? next : null,
  };
}
