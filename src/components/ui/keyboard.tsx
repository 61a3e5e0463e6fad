import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, type ScrollViewProps } from 'react-native';
import { useLayout } from './useLayout';

/** For anything that scrolls while a field has the keyboard. */
export const KEYBOARD_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  // A browser counts any scroll as a drag, so a shrinking list would blur its own search field.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} satisfies ScrollViewProps;

/**
 * Android does not shrink an edge-to-edge window for the keyboard, nor inset its lists as iOS
 * does. A phone on its side has no height to give up.
 */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  const { isShort } = useLayout();
  if (Platform.OS !== 'android') return children;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isShort}
      style={styles.room}
      testID="above-keyboard">
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ room: { flex: 1 } });
