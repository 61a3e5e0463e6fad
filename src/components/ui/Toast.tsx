import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { palette, radius, rim, shadows, space, widths } from '@/design/tokens';
import { SECOND } from '@/features/time';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { NOTICE_ICONS, type NoticeTone } from './Notice';

const SHORTEST_STAY = 4 * SECOND;
const STAY_PER_LETTER = 70;
const ABOVE_ACTION_BAR = 80;

const useToast = create<{ toast?: { message: string; tone: NoticeTone } }>(() => ({}));

/** Says that something just happened. A new toast replaces the last. */
export function showToast(message: string, tone: NoticeTone = 'good') {
  useToast.setState({ toast: { message, tone } });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const { toast } = useToast();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const stay = Math.max(SHORTEST_STAY, toast.message.length * STAY_PER_LETTER);
    const timer = setTimeout(() => useToast.setState({ toast: undefined }), stay);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      aria-live="polite"
      collapsable={false}
      style={[styles.host, { bottom: bottom + ABOVE_ACTION_BAR }]}>
      {toast && (
        <Animated.View
          key={toast.message}
          testID="toast"
          entering={FadeInDown.duration(180)}
          style={[styles.toast, { borderColor: rim(toast.tone) }]}>
          <Icon name={NOTICE_ICONS[toast.tone]} tone={toast.tone} />
          <AppText variant="label" style={styles.message}>
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.sm,
    maxWidth: widths.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    backgroundColor: palette.cardPressed,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
