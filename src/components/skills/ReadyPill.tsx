import { t } from '@/i18n';
import { Pill } from '../ui';

export function NeedsOmegaPill() {
  return <Pill tone="attention" icon="omega" label={t('skills.clone.needsOmega')} />;
}

/** For someone with every skill trained, which an Alpha may still be unable to use. */
export function ReadyPill({ label, needsOmega }: { label: string; needsOmega: boolean }) {
  return needsOmega ? <NeedsOmegaPill /> : <Pill tone="good" icon="check" label={label} />;
}
