import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { VisibleContext } from '@/hooks/core';
import { isDestination } from './destinations';

function RestsWhenCovered({ children }: { children: ReactNode }) {
  return <VisibleContext value={useIsFocused()}>{children}</VisibleContext>;
}

export function ScreenStack() {
  const prefersStillness = useReducedMotion();
  return (
    <Stack
      screenLayout={({ children }) => <RestsWhenCovered>{children}</RestsWhenCovered>}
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
