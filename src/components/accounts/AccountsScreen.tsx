import { useAccountsRead } from '@/hooks/accounts';
import { useRoster } from '@/hooks/roster';
import { t } from '@/i18n';
import { ReadState, Screen } from '../shell';
import { ScrollPage } from '../ui';
import { AccountLists } from './AccountLists';

const SECTION_IDS = ['queue'];

export function AccountsScreen() {
  const read = useAccountsRead();
  const hasCharacters = useRoster().length > 0;
  return (
    <Screen
      title={t('accounts.title')}
      parent="/agenda"
      sectionIds={SECTION_IDS}
      testID="accounts-screen">
      {read.data && hasCharacters ? (
        <AccountLists accounts={read.data} />
      ) : (
        <ScrollPage>
          <ReadState read={read} />
        </ScrollPage>
      )}
    </Screen>
  );
}
