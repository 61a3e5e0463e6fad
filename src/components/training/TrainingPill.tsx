import type { TrainingState } from '@/features/training/queue';
import { t } from '@/i18n';
import { Pill } from '../ui';

const LOOKS = {
  training: { tone: 'good', icon: 'play' },
  paused: { tone: 'attention', icon: 'pause' },
  idle: { tone: 'attention', icon: 'sleep' },
  lapsed: { tone: 'bad', icon: 'alert-circle' },
} as const;

export function TrainingPill({ state }: { state: TrainingState }) {
  return <Pill {...LOOKS[state]} label={t(`roster.training.states.${state}`)} />;
}
