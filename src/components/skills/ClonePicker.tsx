import type { CloneState, RosterTrainee } from '@/features/skills/trainee';
import { useChooseClone } from '@/hooks/skills';
import { t } from '@/i18n';
import { toastFailure } from '../shell';
import { Picker, type RichOption } from '../ui';

/** A row on which the player says whether a character is an Alpha. */
export function ClonePicker({ trainee }: { trainee: RosterTrainee }) {
  const chooseClone = useChooseClone();
  const options: RichOption<CloneState | 'inferred'>[] = [
    {
      value: 'inferred',
      label: t('skills.clone.inferred', { clone: t(`skills.clone.${trainee.inferredClone}`) }),
      detail: t('skills.clone.inferredHint'),
    },
    { value: 'omega', label: t('skills.clone.omega'), detail: t('skills.clone.omegaHint') },
    { value: 'alpha', label: t('skills.clone.alpha'), detail: t('skills.clone.alphaHint') },
  ];
  return (
    <Picker
      label={t('skills.clone.label')}
      options={options}
      value={trainee.chosenClone ?? 'inferred'}
      onChange={(choice) =>
        chooseClone(trainee.characterId, choice === 'inferred' ? null : choice).catch(toastFailure)
      }
      testID="clone-picker"
    />
  );
}
