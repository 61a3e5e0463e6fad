import { AppText, HStack, Pill } from '@/components/ui';
import type { ListedContract } from '@/db/contracts';
import type { Tone } from '@/design/tokens';
import { contractStateOf, type ContractState } from '@/features/contracts/contract';
import { contractTiming } from '@/features/contracts/wording';
import { DAY } from '@/features/time';
import { t } from '@/i18n';

const STATE_TONES: Partial<Record<ContractState, Tone>> = {
  outstanding: 'soft',
  inProgress: 'accent',
  finished: 'good',
  expired: 'attention',
  rejected: 'attention',
  overdue: 'bad',
  failed: 'bad',
};

export function ContractStatus({ contract, now }: { contract: ListedContract; now: number }) {
  const state = contractStateOf(contract, now);
  const isPressing = state !== 'expired' && contract.dueAt !== null && contract.dueAt - now < DAY;
  return (
    <HStack>
      <Pill label={t(`contracts.states.${state}`)} tone={STATE_TONES[state] ?? 'muted'} />
      <AppText variant="caption" tone={isPressing ? 'attention' : 'muted'}>
        {contractTiming(contract, now)}
      </AppText>
    </HStack>
  );
}
