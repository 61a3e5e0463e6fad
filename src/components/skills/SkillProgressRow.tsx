import { formatLevel } from '@/features/format';
import { nextLevelOf } from '@/features/skills/browse';
import type { SkillCatalogue } from '@/features/skills/catalogue';
import { formatEffort } from '@/features/skills/effort';
import { trainedLevelOf, type Trainee } from '@/features/skills/trainee';
import { t } from '@/i18n';
import { AppText, ListRow, VStack, type ListRowProps } from '../ui';
import { HeldPips } from './HeldPips';

interface SkillProgressRowProps extends Omit<ListRowProps, 'subtitle'> {
  skillId: number;
  trainee: Trainee;
  catalogue: SkillCatalogue;
}

/** A character's level in a skill, and the time to the next. */
export function SkillProgressRow({ skillId, trainee, catalogue, ...row }: SkillProgressRowProps) {
  const held = trainedLevelOf(trainee, skillId);
  const next = nextLevelOf(skillId, trainee, catalogue);
  return (
    <ListRow
      {...row}
      subtitle={held ? t('skills.level', { level: formatLevel(held) }) : t('skills.untrained')}
      trailing={
        <VStack gap="xs" align="flex-end">
          <HeldPips skillId={skillId} trainee={trainee} />
          {next && (
            <AppText variant="caption" tone="soft">
              {t('skills.toNext', { effort: formatEffort(next) })}
            </AppText>
          )}
        </VStack>
      }
    />
  );
}
