import { mapValues, sumBy } from 'es-toolkit';
import { SKILL } from '../gameData/ids';
import type { HeldSkills } from '../training/heldSkills';
import { activityIdsOf, SLOT_KINDS, type SlotKind } from './activities';

const UNSKILLED_SLOTS = 1;
const SLOT_SKILLS: Record<SlotKind, number[]> = {
  manufacturing: [SKILL.massProduction, SKILL.advancedMassProduction],
  science: [SKILL.laboratoryOperation, SKILL.advancedLaboratoryOperation],
  reactions: [SKILL.massReactions, SKILL.advancedMassReactions],
};

export const JOB_SKILL_IDS = Object.values(SLOT_SKILLS).flat();

export interface SlotUse {
  installerId: number;
  activityId: number;
  count: number;
}

export interface SlotCount {
  used: number;
  free: number;
  total: number;
}

export type JobSlots = Record<SlotKind, SlotCount>;

export interface CharacterSlots {
  characterId: number;
  name: string;
  slots: JobSlots;
}

/** One character's slots. A clone that lapsed to Alpha can be using more than it has. */
export function jobSlotsOf(skills: HeldSkills, use: readonly SlotUse[]): JobSlots {
  return mapValues(SLOT_SKILLS, (skillIds, kind) => {
    const total = UNSKILLED_SLOTS + sumBy(skillIds, (id) => skills.get(id)?.activeLevel ?? 0);
    const activityIds = activityIdsOf(kind);
    const used = sumBy(use, (each) => (activityIds.includes(each.activityId) ? each.count : 0));
    return { used, free: Math.max(total - used, 0), total };
  });
}

export function sumSlots(
  characters: readonly Pick<CharacterSlots, 'slots'>[],
  kinds: readonly SlotKind[] = SLOT_KINDS
): SlotCount {
  const counts = characters.flatMap(({ slots }) => kinds.map((kind) => slots[kind]));
  return {
    used: sumBy(counts, ({ used }) => used),
    free: sumBy(counts, ({ free }) => free),
    total: sumBy(counts, ({ total }) => total),
  };
}
