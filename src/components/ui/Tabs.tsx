import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { palette, radius, space, tones } from '@/design/tokens';
import { AppText } from './AppText';
import type { Option, OptionValue } from './options';
import { Tappable } from './Tappable';
import { useMeasuredWidth } from './useMeasuredWidth';

interface TabsProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Runs edge to edge above a page, with gutters of its own, and keeps the chosen tab in view. */
export function Tabs<Value extends OptionValue>({ options, value, onChange }: TabsProps<Value>) {
  const scroller = useRef<ScrollView>(null);
  const isStill = useReducedMotion();
  const { width, onLayout } = useMeasuredWidth();
  const [centres, setCentres] = useState<Record<OptionValue, number>>({});
  const centre = centres[value] ?? 0;

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, centre - width / 2), animated: !isStill });
  }, [centre, width, isStill]);

  return (
    <View onLayout={onLayout} style={styles.bar}>
      <View style={styles.rule} />
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.tabs}>
          {options.map((option) => {
            const isChosen = option.value === value;
            return (
              <Tappable
                key={option.value}
                role="tab"
                aria-selected={isChosen}
                hasHaptic
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setCentres((known) => ({ ...known, [option.value]: layout.x + layout.width / 2 }))
                }
                style={styles.tab}>
                <AppText variant="strong" tone={isChosen ? 'accent' : 'soft'}>
                  {option.label}
                </AppText>
                {isChosen && <View style={styles.underline} />}
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const TAB_PADDING = 10;

const styles = StyleSheet.create({
  bar: { marginBottom: space.sm },
  rule: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: 0,
    height: 1,
    backgroundColor: palette.line,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: space.gutter - TAB_PADDING },
  tab: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: TAB_PADDING },
  underline: {
    position: 'absolute',
    left: TAB_PADDING,
    right: TAB_PADDING,
    bottom: 0,
    height: 2,
    borderRadius: radius.xs,
    backgroundColor: tones.accent,
  },
});
