import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { VStack } from './Stacks';
import { usePageScroll } from './usePageScroll';

/** A page of a few cards and groups, evenly spaced. Long data belongs in a `GroupedList`. */
export function ScrollPage({ children, testID }: { children: ReactNode; testID?: string }) {
  return (
    <ScrollView testID={testID} {...usePageScroll()}>
      <VStack>{children}</VStack>
    </ScrollView>
  );
}
