import { t } from '@/i18n';
import { formatSkillLevel, formatSpan, joinFacts } from '../format';
import { skillLabel } from '../names';
import { MINUTE } from '../time';
import type { QueuedSkill } from './heldSkills';
import { STOPPED_STATES, type StoppedTraining, type TrainingTotals } from './standing';

/** `Gunnery V` */
export function entryLabel({ skillName, level }: QueuedSkill): string {
  return formatSkillLevel(skillLabel(skillName), level);
}

/** What follows the state's name: `for 1d 6h`, `5 queued`. */
export function stoppageNote(training: StoppedTraining, now: number): string {
  if (training.state === 'paused') {
    return t('roster.training.queued', { number: training.queued.length });
  }
  const span = now - (training.stoppedAt ?? now);
  return span < MINUTE
    ? t('roster.training.emptyQueue')
    : t('roster.training.stoppedFor', { span: formatSpan(span - (span % MINUTE)) });
}

/** `9 of 12`, or a dash until some queue has synced. */
export function trainingShare({ counts, characters }: TrainingTotals): string {
  if (!Object.values(counts).some(Boolean)) return t('common.noValue');
  return t('roster.training.share', { training: counts.training, total: characters });
}

/** `1 lapsed · 2 paused`, and empty when nobody has stopped. */
export function stoppageTally({ counts }: TrainingTotals): string {
  return joinFacts(
    ...STOPPED_STATES.map(
      (state) => counts[state] > 0 && t(`roster.training.tally.${state}`, { number: counts[state] })
    )
  );
}
