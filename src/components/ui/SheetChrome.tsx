import {
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { MAX_TITLE_SCALE, palette, radius, space } from '@/design/tokens';
import { t } from '@/i18n';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

// The library's own parts announce themselves as sliders, so the sheet is given these.

export function SheetScrim({ animatedIndex, style }: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style, fade]}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => close()} style={styles.scrim} />
    </Animated.View>
  );
}

export function SheetGround({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.ground]} />;
}

export function SheetHeading({ title }: { title: string }) {
  const { close } = useBottomSheet();
  return (
    <View style={styles.heading}>
      <View style={styles.grip} />
      <View style={styles.line}>
        <AppText
          role="heading"
          aria-level={2}
          variant="figure"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.title}>
          {title}
        </AppText>
        <IconButton variant="bare" icon="close" label={t('common.close')} onPress={() => close()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  ground: {
    pointerEvents: 'none',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.line,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: palette.overlay,
  },
  heading: {
    paddingTop: space.sm,
    paddingBottom: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginRight: space.md,
    borderRadius: radius.round,
    backgroundColor: palette.lineStrong,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
