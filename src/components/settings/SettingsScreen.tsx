import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { space } from '@/design/tokens';
import { t } from '@/i18n';
import { BackupRows } from '../backup/BackupRows';
import { NotificationSettings } from '../notifications/NotificationSettings';
import { Screen } from '../shell';
import { ListRow, RefreshContext, RowGroup, ScrollPage, useLayout, VStack } from '../ui';
import { AboutRows } from './AboutRows';
import { RefreshRows } from './RefreshRows';
import { StorageRows } from './StorageRows';

const NO_SECTIONS: string[] = [];

export function SettingsScreen() {
  const { isSplit } = useLayout();
  return (
    <Screen
      title={t('shell.destinations.settings')}
      subtitle={t('settings.subtitle')}
      sectionIds={NO_SECTIONS}
      testID="settings-screen">
      <RefreshContext value={null}>
        <ScrollPage>
          <VStack style={isSplit && styles.columns}>
            <VStack fills={isSplit}>
              <NotificationSettings />
              <RowGroup label={t('settings.accounts.label')}>
                <ListRow
                  icon="account-multiple-outline"
                  title={t('settings.accounts.title')}
                  subtitle={t('settings.accounts.hint')}
                  hasChevron
                  onPress={() => router.push('/accounts')}
                />
              </RowGroup>
              <RefreshRows />
            </VStack>
            <VStack fills={isSplit}>
              <BackupRows />
              <StorageRows />
              <AboutRows />
            </VStack>
          </VStack>
        </ScrollPage>
      </RefreshContext>
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', gap: space.gutter } });
