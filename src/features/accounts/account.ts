import { t } from '@/i18n';
import { formatList } from '../format';
import type { RosterCharacter } from '../roster/character';

/** Each of them can be given a slot to train in. */
export const CHARACTERS_PER_ACCOUNT = 3;
export const LONGEST_ACCOUNT_NAME = 40;

export interface Account {
  id: string;
  name: string;
  /** None, for an account that is resting. */
  trainingSlots: number;
  memberIds: number[];
}

export const accountOf = (accounts: readonly Account[], characterId: number) =>
  accounts.find(({ memberIds }) => memberIds.includes(characterId));

export const membersOf = ({ memberIds }: Account, roster: readonly RosterCharacter[]) =>
  roster.filter(({ id }) => memberIds.includes(id));

export function memberList(account: Account, roster: readonly RosterCharacter[]): string {
  const names = membersOf(account, roster).map(({ name }) => name);
  return formatList(names, CHARACTERS_PER_ACCOUNT) || t('accounts.noMembers');
}

export function accountNameProblem(name: string, others: readonly Pick<Account, 'name'>[]) {
  if (name === '') return t('accounts.name.missing');
  if (Array.from(name).length > LONGEST_ACCOUNT_NAME) {
    return t('accounts.name.tooLong', { most: LONGEST_ACCOUNT_NAME });
  }
  const isTaken = others.some((other) => other.name.toLowerCase() === name.toLowerCase());
  return isTaken ? t('accounts.name.taken') : null;
}

/** `Account 3`, so that grouping needs no typing. */
export function nextAccountName(accounts: readonly Pick<Account, 'name'>[]): string {
  for (let number = accounts.length + 1; ; number += 1) {
    const name = t('accounts.name.numbered', { number });
    if (!accountNameProblem(name, accounts)) return name;
  }
}
