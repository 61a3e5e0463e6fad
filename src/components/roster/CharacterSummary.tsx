import { StyleSheet, View } from 'react-native';
import { formatCompact, formatCompactSp } from '@/features/format';
import { totalSpOf, type RosterCharacter } from '@/features/roster/character';
import { useIsSyncing } from '@/hooks/sync';
import { useTraining } from '@/hooks/training';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { AppText, HStack, Icon, useLayout, VStack } from '../ui';
import { TrainingLine } from '../training/TrainingLine';

export interface CharacterSummaryProps {
  character: RosterCharacter;
  isActive: boolean;
  alerts: number;
}

/** The face of a roster row. */
export function CharacterSummary({ character, isActive, alerts }: CharacterSummaryProps) {
  const { id, name, wallet } = character;
  const { training, now } = useTraining(character);
  const isSyncing = useIsSyncing([id]);
  const { isStacked } = useLayout();
  const sp = totalSpOf(character, now);
  const badge = {
    count: alerts,
    label: t('roster.alerts', { count: alerts }),
    testID: 'alert-badge',
  };

  return (
    <HStack gap="md">
      <Portrait id={id} size="md" isActive={isActive} badge={badge} />
      <VStack fills gap="none">
        <HStack wraps style={styles.heading}>
          <HStack fills={!isStacked} gap="xs" style={isStacked && styles.ownLine}>
            <AppText
              variant="name"
              numberOfLines={isStacked ? undefined : 1}
              style={styles.name}
              testID="roster-name">
              {name}
            </AppText>
            {isSyncing && (
              <View role="img" aria-label={t('roster.sync.syncing')}>
                <Icon name="sync" size="xs" tone="muted" />
              </View>
            )}
          </HStack>
          {sp !== null && (
            <AppText variant="detail" tone="soft">
              {formatCompactSp(sp)}
            </AppText>
          )}
          <AppText variant="strong" tone="isk" align="right" style={styles.wallet}>
            {wallet === null ? t('common.noValue') : formatCompact(wallet)}
          </AppText>
        </HStack>
        {training ? (
          <TrainingLine training={training} now={now} />
        ) : (
          <AppText variant="detail" tone="muted">
            {t(isSyncing ? 'roster.sync.firstSync' : 'roster.sync.notSynced')}
          </AppText>
        )}
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  heading: { rowGap: 0 },
  ownLine: { width: '100%' },
  name: { flexShrink: 1 },
  wallet: { minWidth: 54 },
});
