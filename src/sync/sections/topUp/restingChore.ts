import { listCharacterIds } from '@/db/roster';
import type { Job } from '../../job';
import type { Section } from '../../section';

interface RestingChore extends Required<Pick<Section, 'id' | 'label' | 'calls' | 'watches'>> {
  /** Resolves to how long it rests. It runs again with the first sync after that. */
  run(job: Job): Promise<number>;
}

/** An idle chore that sets its own pace, and asks nothing until the player has a character. */
export function restingChoreOf({ run, ...heading }: RestingChore): Section {
  return {
    ...heading,
    tier: 'idle',
    ownerKinds: ['nobody'],
    async run(job) {
      const hasRoster = (await listCharacterIds(job.db)).length > 0;
      const rest = hasRoster ? await run(job) : 0;
      return rest > 0 ? [{ expiresAt: job.now() + rest, skippedRows: 0 }] : [];
    },
  };
}
