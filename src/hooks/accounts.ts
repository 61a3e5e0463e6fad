import {
  changeAccount,
  createAccount,
  deleteAccount,
  listAccounts,
  listMutes,
  moveToAccount,
  setMuted,
} from '@/db/accounts';
import type { Account } from '@/features/accounts/account';
import type { AlertKind } from '@/features/agenda/kinds';
import { useCore } from './core';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

const NO_ACCOUNTS: Account[] = [];

export const useAccountsRead = () => useRead(listAccounts);

export const useAccounts = () => useAccountsRead().data ?? NO_ACCOUNTS;

export function useAccountEditing() {
  const { randomUuid } = useCore().services;
  const create = useWrite(createAccount);
  return {
    create: (name: string, memberIds: number[]) =>
      create({ id: randomUuid(), name, trainingSlots: 1, memberIds }),
    change: useWrite(changeAccount),
    move: useWrite(moveToAccount),
    remove: useWrite(deleteAccount),
  };
}

export function useMutes() {
  const { data: mutes = [] } = useRead(listMutes);
  return {
    mutedIds: (kind: AlertKind) =>
      mutes.filter((mute) => mute.kind === kind).map(({ ownerId }) => ownerId),
    setMuted: useWrite(setMuted),
  };
}
