import { sumBy } from 'es-toolkit';
import { SKILL } from '../gameData/ids';
import type { HeldSkills } from '../training/heldSkills';

const UNSKILLED_SLOTS = 5;
const SLOT_SKILLS = [
  { id: SKILL.trade, perLevel: 4 },
  { id: SKILL.retail, perLevel: 8 },
  { id: SKILL.wholesale, perLevel: 16 },
  { id: SKILL.tycoon, perLevel: 32 },
];

export const ORDER_SKILL_IDS = SLOT_SKILLS.map(({ id }) => id);

export interface OrderSlots {
  characterId: number;
  name: string;
  used: number;
  total: number;
}

export function orderSlotsOf(skills: HeldSkills): number {
  const levelOf = (id: number) => skills.get(id)?.activeLevel ?? 0;
  return UNSKILLED_SLOTS + sumBy(SLOT_SKILLS, ({ id, perLevel }) => perLevel * levelOf(id));
}
