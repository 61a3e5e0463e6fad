import { memberList, membersOf, type Account } from '@/features/accounts/account';
import type { RosterCharacter } from '@/features/roster/character';
import { trainingOf, trainingTotals } from '@/features/training/standing';
import { entryLabel } from '@/features/training/wording';
import { useRoster } from '@/hooks/roster';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { ListRow } from '../ui';
import { OptionRow } from '../ui/OptionRow';

interface RowProps {
  now: number;
  onPress(): void;
}

export function AccountRow({ account, now, onPress }: RowProps & { account: Account }) {
  const roster = useRoster();
  const { training } = trainingTotals(membersOf(account, roster), now).counts;
  const slots = account.trainingSlots;
  return (
    <ListRow
      hasChevron
      icon="account-multiple"
      title={account.name}
      subtitle={memberList(account, roster)}
      {...(slots === 0
        ? { value: t('accounts.resting') }
        : {
            value: t('accounts.training', { training }),
            valueTone: training < slots ? 'attention' : 'good',
            subValue: t('accounts.slotCount', { count: slots }),
          })}
      onPress={onPress}
      testID="account-row"
    />
  );
}

interface UngroupedRowProps extends RowProps {
  character: RosterCharacter;
  isTicked: boolean;
}

export function UngroupedRow({ character, now, isTicked, onPress }: UngroupedRowProps) {
  const { id, name } = character;
  const training = trainingOf(character, now);
  const detail =
    training?.state === 'training'
      ? t('accounts.trainingSkill', { skill: entryLabel(training.current) })
      : training && t('accounts.notTraining');
  return (
    <OptionRow
      role="checkbox"
      option={{
        value: id,
        label: name,
        detail: detail ?? undefined,
        leading: <Portrait id={id} />,
      }}
      isChosen={isTicked}
      onPress={onPress}
    />
  );
}
