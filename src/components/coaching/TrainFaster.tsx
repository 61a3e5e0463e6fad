import { useMemo } from 'react';
import { trainedSpOf } from '@/features/coaching/farming';
import { injectorsFor } from '@/features/coaching/injectors';
import { bestRemap } from '@/features/coaching/remap';
import type { RosterCharacter } from '@/features/roster/character';
import type { SkillCatalogue } from '@/features/skills/catalogue';
import { effortFor } from '@/features/skills/effort';
import type { Steps } from '@/features/skills/steps';
import type { Trainee } from '@/features/skills/trainee';
import { MINUTE } from '@/features/time';
import { useHasSynced } from '@/hooks/character';
import { useTrainingAids } from '@/hooks/coaching';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { PendingRead } from '../shell/PendingRead';
import { Notice } from '../ui';
import { InjectorRows } from './InjectorRows';
import { RemapCard } from './RemapCard';

interface TrainFasterProps {
  steps: Steps;
  catalogue: SkillCatalogue;
  character: RosterCharacter;
  trainee: Trainee;
}

/** The remap and the injectors that would shorten a plan for one character. */
export function TrainFaster({ steps, catalogue, character, trainee }: TrainFasterProps) {
  const { id, name, unallocatedSp } = character;
  const now = useNow(MINUTE);
  const read = useTrainingAids(id);
  const aids = read.isOutdated ? undefined : read.data;
  const areImplantsKnown = useHasSynced(id, 'implants');
  const { sp, time } = effortFor(steps, trainee, catalogue);
  const remap = useMemo(
    () => aids && bestRemap(steps, trainee, aids.implants, catalogue),
    [aids, catalogue, steps, trainee]
  );

  if (sp === 0) return <Notice tone="good" message={t('plans.summary.allTrained', { name })} />;
  if (!Number.isFinite(time)) {
    return <Notice tone="muted" message={t('plans.summary.notSynced', { name })} />;
  }
  if (!aids) return <PendingRead reads={[read]} />;

  const held = { trainedSp: trainedSpOf(character, now) ?? 0, unallocatedSp: unallocatedSp ?? 0 };
  return (
    <>
      {remap && aids.remaps && areImplantsKnown ? (
        <RemapCard advice={remap} remaps={aids.remaps} now={now} />
      ) : (
        <Notice tone="muted" message={t('coaching.remap.needsImplants', { name })} />
      )}
      <InjectorRows advice={injectorsFor(sp, held, aids.prices)} neededSp={sp} />
    </>
  );
}
