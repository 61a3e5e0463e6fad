import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from './ChipRow';
import { SearchField } from './SearchField';
import { HStack } from './Stacks';
import { useLayout } from './useLayout';

/** A search field and its filter chips, which share a line where there is room. */
export function FilterBar({
  children,
  ...search
}: PropsWithChildren<ComponentProps<typeof SearchField>>) {
  if (useLayout().isSplit) {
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
    <>
      <SearchField {...search} />
      <ChipRow>{children}</ChipRow>
    </>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 240 } });
