import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { Backdrop, Button, ConfirmDialog, EmptyState, UiRoot, useDisclosure } from '../ui';

const ICONS = {
  unopened: 'database-alert-outline',
  newer: 'cellphone-arrow-down',
  crashed: 'alert-circle-outline',
} as const;

export type Breakdown = keyof typeof ICONS;

interface RecoveryScreenProps {
  breakdown: Breakdown;
  onRetry(): void;
  onErase(): Promise<void>;
}

/** Stands in for the whole app, so it needs neither the database nor the navigator. */
export function RecoveryScreen({ breakdown, onRetry, onErase }: RecoveryScreenProps) {
  const [confirmation, askToErase] = useDisclosure();
  useEffect(hideSplash, []);
  return (
    <UiRoot>
      <Backdrop>
        <SafeAreaView style={styles.screen} testID="recovery-screen">
          <ScrollView contentContainerStyle={styles.page}>
            <EmptyState
              icon={ICONS[breakdown]}
              tone="attention"
              title={t(`recovery.${breakdown}.title`)}
              message={t(`recovery.${breakdown}.message`)}
              action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}>
              <Button variant="quiet" label={t('recovery.erase.offer')} onPress={askToErase} />
            </EmptyState>
          </ScrollView>
        </SafeAreaView>
      </Backdrop>
      <ConfirmDialog
        {...confirmation}
        isDestructive
        title={t('recovery.erase.title')}
        message={t('recovery.erase.message')}
        confirmLabel={t('recovery.erase.confirm')}
        onConfirm={onErase}
      />
    </UiRoot>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, page: { flexGrow: 1 } });
