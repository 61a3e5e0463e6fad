import fc from 'fast-check';
import { stepsFor } from '@/features/skills/steps';
import { game } from '../skills/fixtures';

export function anyPlan() {
  const anyLevel = fc.record({
    skillId: fc.constantFrom(...game.catalogue.keys()),
    level: fc.integer({ min: 1, max: 5 }),
  });
  return fc.array(anyLevel, { maxLength: 30 }).map((levels) => stepsFor(levels, game.catalogue));
}
