import { Stack, useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { VisibleContext } from '@/hooks/core';
import { CrashBoundary } from '../recovery/CrashBoundary';
import { CrashedScreen } from '../recovery/CrashedScreen';
import { isDestination } from './destinations';

/** A screen rests while another covers it, and takes no other with it when it throws. */
function ScreenShell({ children }: { children: ReactNode }) {
  return (
    <VisibleContext value={useDeferredValue(useIsFocused())}>
      <CrashBoundary fallback={(retry) => <CrashedScreen onRetry={retry} />}>
        {children}
      </CrashBoundary>
    </VisibleContext>
  );
}

export function ScreenStack() {
  const prefersStillness = useReducedMotion();
  return (
    <Stack
      screenLayout={({ children }) => <ScreenShell>{children}</ScreenShell>}
      screenOptions={({ route }) => {
        const isFromDrawer = isDestination(`/${route.name.replace(/\/?index$/, '')}`);
        return {
          headerShown: false,
          gestureEnabled: !isFromDrawer,
          animation: isFromDrawer || prefersStillness ? 'none' : 'default',
        };
      }}
    />
  );
}
