import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { gradients, radius, space } from '@/design/tokens';
import { t } from '@/i18n';
import { AppText, Icon, Tappable } from '../ui';

interface SwipeToRemoveProps {
  id: number;
  name: string;
  onRemove(): void;
  /** A mouse ends its swipe with a press, which a swiped row must ignore. */
  children(isSwiped: boolean): ReactNode;
}

// A swipe to the right across a closed row is the drawer's.
const OUT_OF_REACH = 10_000;

export function SwipeToRemove({ id, name, onRemove, children }: SwipeToRemoveProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [id]);

  // The list hands this row to another character as it scrolls.
  useEffect(() => {
    if (isSwiped) return swipeable.current?.reset;
  }, [isSwiped]);

  function remove() {
    swipeable.current?.close();
    onRemove();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      dragOffsetFromLeftEdge={isSwiped ? undefined : OUT_OF_REACH}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <View style={styles.tray}>
          {isSwiped && (
            <Tappable
              label={t('roster.remove.action', { name })}
              onPress={remove}
              style={styles.remove}>
              <Icon name="trash-can-outline" tone="plain" />
              <AppText variant="tag">{t('common.remove')}</AppText>
            </Tappable>
          )}
        </View>
      )}>
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  tray: { width: 96, paddingLeft: space.sm },
  remove: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: radius.md,
    backgroundColor: gradients.danger[0],
  },
});
