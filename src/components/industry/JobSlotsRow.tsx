import { StyleSheet } from 'react-native';
import { Portrait } from '@/components/game';
import { AppText, HStack, ListRow, Meter, useLayout, VStack } from '@/components/ui';
import { SLOT_KINDS, type SlotKind } from '@/features/industry/activities';
import type { CharacterSlots, SlotCount } from '@/features/industry/slots';
import { t } from '@/i18n';

function SlotGauge({ kind, count: { used, free, total } }: { kind: SlotKind; count: SlotCount }) {
  return (
    <VStack gap="xxs" style={styles.gauge} testID={`${kind}-slots`}>
      <AppText variant="caption" tone="muted">
        {t(`industry.slotKinds.${kind}`)}
      </AppText>
      <AppText variant="detail" tone={free > 0 ? 'good' : 'soft'}>
        {t('industry.free', { free, total })}
      </AppText>
      <Meter value={used / total} />
    </VStack>
  );
}

export function JobSlotsRow({ character }: { character: CharacterSlots }) {
  const { isSplit, isShort } = useLayout();
  const isOneLine = isSplit || isShort;
  const gauges = (
    <HStack
      wraps
      align="flex-end"
      gap={isOneLine ? 'xl' : 'sm'}
      style={isOneLine && styles.columns}>
      {SLOT_KINDS.map((kind) => (
        <SlotGauge key={kind} kind={kind} count={character.slots[kind]} />
      ))}
    </HStack>
  );
  return (
    <ListRow
      leading={<Portrait id={character.characterId} />}
      title={character.name}
      {...(isOneLine ? { trailing: gauges } : { footer: gauges })}
      testID="job-slots-row"
    />
  );
}

const styles = StyleSheet.create({
  gauge: { flexGrow: 1, minWidth: '30%' },
  columns: { width: 500, maxWidth: '100%' },
});
