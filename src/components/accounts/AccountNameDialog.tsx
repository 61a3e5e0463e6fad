import { accountNameProblem, type Account } from '@/features/accounts/account';
import { t } from '@/i18n';
import { PromptDialog } from '../ui';
import type { DialogProps } from '../ui/Dialog';

interface AccountNameDialogProps extends DialogProps {
  initialValue: string;
  others: readonly Account[];
  onSubmit(name: string): Promise<unknown>;
}

export function AccountNameDialog({ others, ...dialog }: AccountNameDialogProps) {
  return (
    <PromptDialog
      {...dialog}
      message={t('accounts.name.hint')}
      label={t('accounts.name.label')}
      validate={(name) => accountNameProblem(name, others)}
    />
  );
}
