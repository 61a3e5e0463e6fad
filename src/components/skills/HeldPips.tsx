import { trainedLevelOf, type Trainee } from '@/features/skills/trainee';
import { LevelPips } from '../ui';

interface HeldPipsProps {
  skillId: number;
  trainee: Trainee;
  wanted?: number;
}

export function HeldPips({ skillId, trainee, wanted }: HeldPipsProps) {
  return (
    <LevelPips
      held={trainedLevelOf(trainee, skillId)}
      training={trainee.queuedLevels.get(skillId)}
      wanted={wanted}
    />
  );
}
