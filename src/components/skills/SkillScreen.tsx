import { useState } from 'react';
import { levelNameOf, type SkillLevel } from '@/features/skills/catalogue';
import { NEWCOMER } from '@/features/skills/trainee';
import { t } from '@/i18n';
import { LevelSheet } from '../plans/LevelSheet';
import { PlanChoiceSheet } from '../plans/PlanChoiceSheet';
import { ActionBar, Button, useDisclosure } from '../ui';
import { ActiveCharacterScreen } from './ActiveCharacterScreen';
import { TRAINEE_SECTION_IDS } from './sections';
import { SkillFacts, type SkillProps } from './SkillFacts';
import { SkillUses } from './SkillUses';

function PlanSkillBar({ skill, trainee, catalogue }: SkillProps) {
  const [levelSheet, askLevel] = useDisclosure();
  const [planSheet, askWhichPlan] = useDisclosure();
  const [target, setTarget] = useState<SkillLevel>({ skillId: skill.id, level: 1 });

  function chooseLevel(level: SkillLevel) {
    setTarget(level);
    askWhichPlan();
  }

  return (
    <ActionBar>
      <Button
        variant="primary"
        icon="playlist-plus"
        label={t('plans.add.toPlan')}
        onPress={askLevel}
      />
      <LevelSheet
        {...levelSheet}
        skill={skill}
        trainee={trainee ?? NEWCOMER}
        catalogue={catalogue}
        onChoose={chooseLevel}
      />
      <PlanChoiceSheet
        {...planSheet}
        goal={{ name: levelNameOf(target, catalogue), levels: [target] }}
        catalogue={catalogue}
      />
    </ActionBar>
  );
}

export function SkillScreen(props: SkillProps) {
  const { skill, catalogue } = props;
  return (
    <ActiveCharacterScreen
      title={skill.name}
      subtitle={skill.groupName}
      parent="/skills"
      sectionIds={TRAINEE_SECTION_IDS}
      testID="skill-screen">
      <SkillUses skillId={skill.id} catalogue={catalogue} header={<SkillFacts {...props} />} />
      <PlanSkillBar {...props} />
    </ActiveCharacterScreen>
  );
}
