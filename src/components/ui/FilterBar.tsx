import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from './ChipRow';
import { SearchField } from './SearchField';
import { HStack } from './Stacks';
import { useLayout } from './useLayout';

/** A list's search over its filter chips, or beside them where they all fit. */
export function FilterBar({
  children,
  ...search
}: PropsWithChildren<ComponentProps<typeof SearchField>>) {
  const { hasLargeText } = useLayout();
  // One tree at every size, so that turning the phone keeps the keyboard and any sheet open.
  return (
    <HStack wraps>
      <View style={[styles.search, hasLargeText && styles.wider]}>
        <SearchField {...search} />
      </View>
      <ChipRow>{children}</ChipRow>
    </HStack>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  wider: { flexBasis: 320 },
});
