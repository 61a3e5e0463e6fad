import { sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { formatLevel, joinFacts } from '@/features/format';
import type { Plan } from '@/features/plans/plan';
import type { Skill, SkillCatalogue } from '@/features/skills/catalogue';
import { trainedLevelOf, type Trainee } from '@/features/skills/trainee';
import { t } from '@/i18n';
import { Button, ChoiceSheet, useDisclosure } from '../ui';
import { LevelSheet } from './LevelSheet';
import { useAddToPlan } from './useAddToPlan';

interface AddSkillButtonProps {
  plan: Plan;
  catalogue: SkillCatalogue;
  trainee: Trainee;
}

function optionOf({ id, name, groupName }: Skill, trainee: Trainee) {
  const level = trainedLevelOf(trainee, id);
  const trained = level > 0 && t('plans.add.trainedTo', { level: formatLevel(level) });
  return { value: id, label: name, detail: joinFacts(groupName, trained) };
}

/** Asks for a skill, then for a level, and adds that to the plan. */
export function AddSkillButton({ plan, catalogue, trainee }: AddSkillButtonProps) {
  const [skillSheet, askSkill] = useDisclosure();
  const [levelSheet, askLevel] = useDisclosure();
  const [skill, setSkill] = useState<Skill>();
  const addToPlan = useAddToPlan(catalogue);
  const options = useMemo(() => {
    // A search for "Gunnery" finds that whole group too, so the skill of that name goes first.
    const skills = sortBy([...catalogue.values()], [({ name, groupName }) => name !== groupName]);
    return skills.map((each) => optionOf(each, trainee));
  }, [catalogue, trainee]);

  function chooseSkill(skillId: number) {
    setSkill(catalogue.get(skillId));
    askLevel();
  }

  return (
    <>
      <Button
        fills
        variant="primary"
        icon="plus"
        label={t('plans.add.action')}
        onPress={askSkill}
      />
      <ChoiceSheet
        {...skillSheet}
        title={t('plans.add.action')}
        searchPlaceholder={t('skills.search')}
        options={options}
        value={null}
        onChange={chooseSkill}
      />
      {skill && (
        <LevelSheet
          {...levelSheet}
          skill={skill}
          planned={plan.steps}
          trainee={trainee}
          catalogue={catalogue}
          onChoose={(level) => addToPlan(plan, [level])}
        />
      )}
    </>
  );
}
