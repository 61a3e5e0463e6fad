import { use } from 'react';
import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space, tones } from '@/design/tokens';
import { KEYBOARD_SCROLL_PROPS } from './keyboard';
import { RefreshContext } from './RefreshContext';

/** What every scrolling page shares: gutters, the bottom inset, the keyboard and pull-to-refresh. */
export function usePageScroll() {
  const refresh = use(RefreshContext);
  const { bottom } = useSafeAreaInsets();
  // iOS has no `enabled`. Android would remount the whole list if the control came and went.
  const hasControl = refresh && !(refresh.isDisabled && Platform.OS === 'ios');

  return {
    contentContainerStyle: { paddingHorizontal: space.gutter, paddingBottom: bottom + space.lg },
    ...KEYBOARD_SCROLL_PROPS,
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
