import { StyleSheet, View } from 'react-native';
import { palette, radius, rim, shadows, space } from '@/design/tokens';
import { AppText } from './AppText';
import type { Option, OptionValue } from './options';
import { Tappable } from './Tappable';

interface SegmentedProps<Value extends OptionValue> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of two to four views of the same list. */
export function Segmented<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.well}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            hasHaptic
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            {isChosen && <View style={styles.thumb} />}
            <AppText variant="strong" tone={isChosen ? 'accent' : 'soft'} align="center">
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  well: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.md,
    backgroundColor: palette.well,
    boxShadow: shadows.sunken,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  thumb: {
    position: 'absolute',
    inset: INSET,
    borderWidth: 1,
    borderColor: rim('accent'),
    borderRadius: radius.md - INSET,
    backgroundColor: palette.selection,
  },
});
