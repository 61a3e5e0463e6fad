import { StyleSheet } from 'react-native';
import { space } from '@/design/tokens';
import { faultWords } from '@/features/signIn/wording';
import { useSignIn } from '@/hooks/signIn';
import { t } from '@/i18n';
import { EmptyState, Notice, ScrollPage, useLayout, VStack } from '../ui';

export function EmptyRoster() {
  const { add, isBusy, canSignIn } = useSignIn();
  const { isShort } = useLayout();
  return (
    <ScrollPage>
      {!canSignIn && <Notice tone="attention" {...faultWords('noClientId')} />}
      <VStack style={!isShort && styles.lowered}>
        <EmptyState
          icon="account-group"
          title={t('roster.empty.title')}
          message={t('roster.empty.message')}
          action={{
            label: t('roster.empty.action'),
            icon: 'plus',
            isBusy,
            isDisabled: !canSignIn,
            onPress: add,
          }}
        />
      </VStack>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ lowered: { paddingTop: 4 * space.xxl } });
