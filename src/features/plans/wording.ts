import { isSameDay } from 'date-fns';
import { t } from '@/i18n';
import { formatShortDate, formatTime } from '../format';
import {
  levelNameOf,
  levelNamesOf,
  type SkillCatalogue,
  type SkillLevel,
} from '../skills/catalogue';
import type { Steps } from '../skills/steps';
import { dependantsOf, obstacleTo, type Move } from './editing';

const MOST_DEPENDANTS_NAMED = 8;

/** When something begun now would end: `16:02` if today, and else `11 Jan`. */
export function formatFinish(span: number, now: number): string {
  const end = now + span;
  return isSameDay(end, now) ? formatTime(end) : formatShortDate(end, now);
}

export function obstacleMessage(move: Move, catalogue: SkillCatalogue): string | undefined {
  const obstacle = obstacleTo(move, catalogue);
  return (
    obstacle &&
    t('plans.move.blocked', {
      dependant: levelNameOf(obstacle.dependant, catalogue),
      prerequisite: levelNameOf(obstacle.prerequisite, catalogue),
    })
  );
}

export function removalMessage(steps: Steps, step: SkillLevel, catalogue: SkillCatalogue): string {
  const dependants = dependantsOf(steps, step, catalogue);
  if (dependants.length === 0) return t('plans.remove.alone');
  const names = levelNamesOf(dependants, catalogue, MOST_DEPENDANTS_NAMED);
  return t('plans.remove.dependants', { names, count: dependants.length });
}
