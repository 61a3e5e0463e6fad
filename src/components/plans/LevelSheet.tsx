import { addLevels } from '@/features/plans/editing';
import {
  levelNameOf,
  type Skill,
  type SkillCatalogue,
  type SkillLevel,
} from '@/features/skills/catalogue';
import { effortFor, formatEffort, isTrained } from '@/features/skills/effort';
import { levelsUpTo, type Steps } from '@/features/skills/steps';
import type { Trainee } from '@/features/skills/trainee';
import { MAX_LEVEL } from '@/features/training/skillPoints';
import { t } from '@/i18n';
import { ListRow, Pill, RowGroup, Sheet } from '../ui';

interface LevelSheetProps {
  isOpen: boolean;
  onClose(): void;
  skill: Skill;
  /** What is planned already, and so adds no time. */
  planned?: Steps;
  trainee: Trainee;
  catalogue: SkillCatalogue;
  onChoose(level: SkillLevel): void;
}

/** Asks how far to take a skill, showing what each level would add, prerequisites included. */
export function LevelSheet(props: LevelSheetProps) {
  const { isOpen, onClose, skill, planned = [], trainee, catalogue, onChoose } = props;

  function standingOf(target: SkillLevel) {
    const added = addLevels(planned, [target], catalogue).slice(planned.length);
    if (added.length === 0)
      return { trailing: <Pill tone="accent" label={t('plans.add.inPlan')} /> };
    if (isTrained(target, trainee)) {
      return { trailing: <Pill tone="good" icon="check" label={t('plans.complete')} /> };
    }
    const count = added.filter((step) => !isTrained(step, trainee)).length;
    return {
      subtitle: t('plans.add.adds', { count }),
      value: formatEffort(effortFor(added, trainee, catalogue)),
    };
  }

  function renderLevel(target: SkillLevel) {
    const choose = () => {
      onClose();
      onChoose(target);
    };
    return (
      <ListRow
        key={target.level}
        testID={`level-${target.level}`}
        title={levelNameOf(target, catalogue)}
        onPress={choose}
        {...standingOf(target)}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('plans.add.chooseLevel')}>
      <RowGroup>{levelsUpTo({ skillId: skill.id, level: MAX_LEVEL }).map(renderLevel)}</RowGroup>
    </Sheet>
  );
}
