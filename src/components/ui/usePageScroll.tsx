import { use } from 'react';
import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space, tones } from '@/design/tokens';
import { RefreshContext } from './RefreshContext';

/** What every scrolling page shares: gutters, the bottom inset, the keyboard and pull-to-refresh. */
export function usePageScroll() {
  const refresh = use(RefreshContext);
  const { bottom } = useSafeAreaInsets();
  // iOS has no `enabled`. Android would remount the whole list if the control came and went.
  const hasControl = refresh && !(refresh.isDisabled && Platform.OS === 'ios');

  return {
    contentContainerStyle: { paddingHorizontal: space.gutter, paddingBottom: bottom + space.lg },
    automaticallyAdjustKeyboardInsets: true,
    // A browser counts any scroll as a drag, so a shrinking list would blur its own search field.
    keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    refreshControl: hasControl ? (
      <RefreshControl
        enabled={!refresh.isDisabled}
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.onRefresh}
        tintColor={tones.accent}
        colors={[tones.accent]}
        progressBackgroundColor={palette.card}
      />
    ) : undefined,
  } satisfies ScrollViewProps;
}
