import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { fontFiles } from '@/design/fonts';
import { palette } from '@/design/tokens';
import { AboveKeyboard } from './keyboard';
import { ToastHost } from './Toast';

/**
 * What the primitives need above them. Children mount once the fonts have loaded or failed.
 * Sheets are drawn here, so any provider that their content reads goes outside it.
 */
export function UiRoot({ children }: { children: ReactNode }) {
  const [hasFonts, fontError] = useFonts(fontFiles);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <BottomSheetModalProvider>
          <AboveKeyboard>{hasFonts || fontError ? children : null}</AboveKeyboard>
        </BottomSheetModalProvider>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.sky },
});
