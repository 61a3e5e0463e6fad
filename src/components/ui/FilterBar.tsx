import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from './ChipRow';
import { SearchField } from './SearchField';
import { HStack, VStack } from './Stacks';
import { useLayout } from './useLayout';

/** A list's search over its filter chips, or beside them where the window has room. */
export function FilterBar({
  children,
  ...search
}: PropsWithChildren<ComponentProps<typeof SearchField>>) {
  const { isSplit, isShort } = useLayout();
  if (isSplit || isShort) {
    return (
      <HStack wraps>
        <View style={styles.search}>
          <SearchField {...search} />
        </View>
        {children}
      </HStack>
    );
  }
  return (
    <VStack>
      <SearchField {...search} />
      <ChipRow>{children}</ChipRow>
    </VStack>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 240 } });
