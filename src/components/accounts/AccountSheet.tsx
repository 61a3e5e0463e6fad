import { router } from 'expo-router';
import { t } from '@/i18n';
import { Button, ChoiceSheet } from '../ui';
import type { SheetProps } from '../ui/SheetFrame';
import { useAccountOptions } from './useAccountOptions';

const NONE = '';

interface AccountSheetProps extends SheetProps {
  noneLabel: string;
  value: string | null;
  onChange(accountId: string | null): void;
}

/** Chooses one account or none, and leads to where they are made. */
export function AccountSheet({ noneLabel, value, onChange, ...sheet }: AccountSheetProps) {
  const options = useAccountOptions();

  function manage() {
    sheet.onClose();
    router.push('/accounts');
  }

  return (
    <ChoiceSheet
      {...sheet}
      header={<Button icon="account-cog-outline" label={t('accounts.manage')} onPress={manage} />}
      options={[{ value: NONE, label: noneLabel }, ...options]}
      value={value ?? NONE}
      onChange={(accountId) => onChange(accountId === NONE ? null : accountId)}
    />
  );
}
