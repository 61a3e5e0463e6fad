import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_TITLE_SCALE, palette, radius, shadows, space, widths } from '@/design/tokens';
import { AppText } from './AppText';
import { HStack } from './Stacks';

export interface DialogProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
}

/** A question that must be answered: a tap outside does not close it. */
export function Dialog({
  isOpen,
  onClose,
  title,
  message,
  children,
  buttons,
}: DialogProps & { children?: ReactNode; buttons: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  const isStill = useReducedMotion();
  // Gone at once: during a fade the title would lose the name of what was just removed.
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isStill ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.stage,
            { paddingTop: top + space.lg, paddingBottom: bottom + space.lg },
          ]}>
          <View style={styles.window} testID="dialog">
            <AppText
              role="heading"
              aria-level={2}
              variant="figure"
              maxFontSizeMultiplier={MAX_TITLE_SCALE}>
              {title}
            </AppText>
            {message ? <AppText tone="soft">{message}</AppText> : null}
            {children}
            <HStack wraps align="stretch" justify="flex-end" style={styles.buttons}>
              {buttons}
            </HStack>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
  },
  window: {
    width: '100%',
    maxWidth: widths.dialog,
    gap: space.md,
    padding: 20,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
  buttons: { marginTop: space.sm },
});
