import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/design/tokens';
import { AppText } from './AppText';

export interface SectionLabelProps {
  label: string;
  tone?: Tone;
  /** A total, or a small control. */
  trailing?: string | ReactElement;
}

export function SectionLabel({ label, tone = 'accent', trailing }: SectionLabelProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" aria-level={2} variant="capitals" tone={tone} style={styles.label}>
        {label}
      </AppText>
      {typeof trailing === 'string' ? (
        <AppText variant="detail" tone="soft">
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1 },
});
