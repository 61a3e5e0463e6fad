import { router } from 'expo-router';
import { t } from '@/i18n';
import { Screen } from '../shell';
import { IconButton, useLayout } from '../ui';
import { AgendaLists } from './AgendaLists';

const SECTION_IDS = ['queue', 'jobs', 'colonies', 'orders', 'contracts'];

export function AgendaScreen() {
  const { isCompact } = useLayout();
  return (
    <Screen
      title={t('shell.destinations.agenda')}
      subtitle={isCompact ? undefined : t('agenda.purpose')}
      sectionIds={SECTION_IDS}
      actions={
        <IconButton
          variant="bare"
          icon="account-cog-outline"
          label={t('accounts.manage')}
          onPress={() => router.push('/accounts')}
        />
      }
      testID="agenda-screen">
      <AgendaLists />
    </Screen>
  );
}
