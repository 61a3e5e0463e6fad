import { range } from 'es-toolkit';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { palette, radius } from '@/design/tokens';
import { t } from '@/i18n';
import { rowStyles } from './RowContent';
import { RowGroup } from './RowGroup';
import { VStack } from './Stacks';
import { useHasLasted } from './useHasLasted';

const PULSE: CSSAnimationProperties<ViewStyle> = {
  animationName: { from: { opacity: 0.35 }, to: { opacity: 0.9 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

// Most reads answer sooner, and a skeleton would only flash.
const SHOWN_AFTER = 200;

/** Stands in for rows while they load. */
export function Skeleton({ rows = 6 }: { rows?: number }) {
  const isStill = useReducedMotion();
  if (!useHasLasted(SHOWN_AFTER)) return null;
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={isStill ? undefined : PULSE}>
      <RowGroup>
        {range(rows).map((row) => (
          <View key={row} style={rowStyles.row}>
            <View style={styles.picture} />
            <VStack fills>
              <View style={[styles.words, { width: row % 2 ? '48%' : '64%' }]} />
              <View style={[styles.words, styles.short]} />
            </VStack>
          </View>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  picture: { width: 36, height: 36, borderRadius: radius.round, backgroundColor: palette.line },
  words: { height: 10, borderRadius: radius.round, backgroundColor: palette.line },
  short: { width: '30%' },
});
