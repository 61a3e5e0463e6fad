import { formatCount, formatLevel, formatSpRate, joinFacts } from '@/features/format';
import { nextLevelOf } from '@/features/skills/browse';
import type { Skill, SkillCatalogue } from '@/features/skills/catalogue';
import { formatEffort } from '@/features/skills/effort';
import { spPerMinute, trainedLevelOf, type Trainee } from '@/features/skills/trainee';
import { t } from '@/i18n';
import { FigureStrip, ListRow, RowGroup, type LabelledFigure } from '../ui';
import { RequirementTree } from './RequirementTree';

export interface SkillProps {
  skill: Skill;
  trainee: Trainee | null;
  catalogue: SkillCatalogue;
}

function figuresOf(skillId: number, trainee: Trainee, catalogue: SkillCatalogue) {
  const held = trainedLevelOf(trainee, skillId);
  const next = nextLevelOf(skillId, trainee, catalogue);
  const figures: LabelledFigure[] = [
    {
      label: t('skills.detail.level'),
      value: held ? formatLevel(held) : t('skills.detail.untrained'),
    },
    { label: t('skills.detail.points'), value: formatCount(trainee.skills.get(skillId)?.sp ?? 0) },
  ];
  if (next) {
    const label = t('skills.detail.toLevel', { level: formatLevel(next.level) });
    figures.push({ label, value: formatEffort(next), tone: 'accent' });
  }
  return figures;
}

export function SkillFacts({ skill, trainee, catalogue }: SkillProps) {
  const rate = trainee?.attributes && spPerMinute(skill, trainee.attributes, trainee.isAlpha);
  return (
    <>
      {trainee && <FigureStrip figures={figuresOf(skill.id, trainee, catalogue)} />}
      <RowGroup>
        <ListRow
          title={joinFacts(
            t(`character.attributes.${skill.primaryAttribute}`),
            t(`character.attributes.${skill.secondaryAttribute}`)
          )}
          subtitle={t('skills.detail.attributes')}
          value={t('skills.rank', { rank: skill.rank })}
          subValue={rate ? formatSpRate(rate * 60) : null}
        />
      </RowGroup>
      <RequirementTree
        label={t('skills.detail.prerequisites')}
        requires={skill.requires}
        trainee={trainee}
        catalogue={catalogue}
      />
    </>
  );
}
