import type { Account } from '@/features/accounts/account';
import { ROSTER_SORTS, type RosterSort } from '@/features/roster/sorts';
import { useSetting } from '@/hooks/core';
import { useSignIn } from '@/hooks/signIn';
import { t } from '@/i18n';
import { AccountSheet } from '../accounts/AccountSheet';
import {
  Button,
  ChoiceSheet,
  FilterChip,
  HStack,
  IconButton,
  SearchField,
  useDisclosure,
  useLayout,
  type IconName,
} from '../ui';

const SORT_ICONS: Record<RosterSort, IconName> = {
  name: 'sort-alphabetical-ascending',
  skillPoints: 'school',
  wallet: 'wallet',
  trainingEnd: 'timer-sand',
  manual: 'drag-horizontal-variant',
};

const SORT_OPTIONS = ROSTER_SORTS.map((sort) => ({
  value: sort,
  icon: SORT_ICONS[sort],
  label: t(`roster.sort.${sort}.label`),
  detail: t(`roster.sort.${sort}.detail`),
}));

interface RosterToolsProps {
  search: string;
  onSearch(search: string): void;
  account: Account | undefined;
  onNarrow(accountId: string | null): void;
  onArrange(): void;
}

export function RosterTools({ search, onSearch, account, onNarrow, onArrange }: RosterToolsProps) {
  const [sort, setSort] = useSetting('rosterSort');
  const { isStacked } = useLayout();
  const [sheet, openSheet] = useDisclosure();
  const [accountSheet, chooseAccount] = useDisclosure();
  const { add, isBusy } = useSignIn();

  function arrange() {
    sheet.onClose();
    setSort('manual');
    onArrange();
  }

  return (
    <>
      <HStack>
        <SearchField
          fills
          value={search}
          onChangeText={onSearch}
          placeholder={t(isStacked ? 'common.search' : 'roster.find')}
        />
        <IconButton
          icon="account-filter-outline"
          tone={account && 'accent'}
          label={t('accounts.filter.title')}
          onPress={chooseAccount}
        />
        <IconButton icon="sort" label={t('roster.sort.title')} onPress={openSheet} />
        <IconButton icon="plus" label={t('roster.add')} isBusy={isBusy} onPress={add} />
      </HStack>
      {account && (
        <FilterChip
          isActive
          label={t('accounts.named', { name: account.name })}
          onPress={() => onNarrow(null)}
        />
      )}
      <AccountSheet
        {...accountSheet}
        title={t('accounts.filter.title')}
        noneLabel={t('accounts.filter.all')}
        value={account?.id ?? null}
        onChange={onNarrow}
      />
      <ChoiceSheet
        {...sheet}
        title={t('roster.sort.title')}
        header={<Button icon="swap-vertical" label={t('roster.arrange.open')} onPress={arrange} />}
        options={SORT_OPTIONS}
        value={sort}
        onChange={setSort}
      />
    </>
  );
}
