import { memberList } from '@/features/accounts/account';
import { useAccounts } from '@/hooks/accounts';
import { useRoster } from '@/hooks/roster';

export function useAccountOptions() {
  const roster = useRoster();
  return useAccounts().map((account) => ({
    value: account.id,
    label: account.name,
    detail: memberList(account, roster),
    memberIds: account.memberIds,
  }));
}
