import { router, useLocalSearchParams, type Href } from 'expo-router';
import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, widths } from '@/design/tokens';
import { useLayout } from '../ui';

export const PaneContext = createContext<'whole' | 'list' | 'detail'>('whole');

/**
 * The detail that a route parameter names. Beside its list it changes in place, which keeps
 * the list's scroll and search; on its own it is pushed.
 */
export function useDetailParam(name: string, hrefOf: (id: string) => Href) {
  const { isSplit } = useLayout();
  const chosenId = useLocalSearchParams<Record<string, string>>()[name];

  function open(id: string | number) {
    if (isSplit) router.setParams({ [name]: String(id) });
    else router.push(hrefOf(String(id)));
  }

  return [chosenId, open] as const;
}

interface SplitProps {
  list: ReactNode;
  /** Without one, the list takes the whole width. */
  detail: ReactNode;
  /** Which to show where there is room for one. */
  alone: 'list' | 'detail';
}

/** A list beside its detail on a wide window. Each side is a `Screen`. */
export function Split({ list, detail, alone }: SplitProps) {
  const hasBoth = useLayout().isSplit && !!detail;
  return (
    <View style={styles.panes}>
      {(hasBoth || alone === 'list') && (
        <View style={hasBoth ? styles.list : styles.rest}>
          <PaneContext value={hasBoth ? 'list' : 'whole'}>{list}</PaneContext>
        </View>
      )}
      {(hasBoth || alone === 'detail') && (
        <View style={styles.rest}>
          <PaneContext value={hasBoth ? 'detail' : 'whole'}>{detail}</PaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: widths.listPane, borderRightWidth: 1, borderRightColor: palette.line },
  rest: { flex: 1 },
});
