import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { space } from '@/design/tokens';
import { useSaveRosterOrder } from '@/hooks/character';
import { useRoster } from '@/hooks/roster';
import { t } from '@/i18n';
import { toastFailure } from '../shell';
import { ActionBar, AppText, Button } from '../ui';
import { ArrangeRow } from './ArrangeRow';
import { inOrderOf, withMoved } from '@/features/roster/arranging';

/** Every move is saved as it is made. */
export function ArrangeList({ onDone }: { onDone(): void }) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const saveOrder = useSaveRosterOrder();
  // Kept here too, or a dropped row would spring back until the save had been read again.
  const [chosenIds, setChosenIds] = useState<readonly number[]>([]);
  const characters = inOrderOf(chosenIds, useRoster());

  function arrange(arranged: readonly { id: number }[]) {
    const ids = arranged.map(({ id }) => id);
    setChosenIds(ids);
    saveOrder(ids).catch(() => {
      setChosenIds([]);
      toastFailure();
    });
  }

  return (
    <>
      <Animated.ScrollView ref={scroller} contentContainerStyle={styles.page}>
        <AppText variant="detail" tone="soft">
          {t('roster.arrange.hint')}
        </AppText>
        <Sortable.Grid
          customHandle
          data={characters}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item, index }) => (
            <ArrangeRow
              id={item.id}
              name={item.name}
              isFirst={index === 0}
              isLast={index === characters.length - 1}
              onMove={(step) => arrange(withMoved(characters, index, index + step))}
            />
          )}
          rowGap={space.sm}
          scrollableRef={scroller}
          dragActivationDelay={0}
          activeItemScale={1.02}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
          onDragEnd={({ data }) => arrange(data)}
        />
      </Animated.ScrollView>
      <ActionBar>
        <Button variant="primary" label={t('common.done')} onPress={onDone} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.lg },
});
