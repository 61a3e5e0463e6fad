import { useState } from 'react';
import { inOrderOf, withMoved } from '@/features/roster/arranging';
import { useSaveRosterOrder } from '@/hooks/character';
import { useRoster } from '@/hooks/roster';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { toastFailure } from '../shell';
import { ActionBar, AppText, Button, ReorderList, ReorderRow, VStack } from '../ui';

/** Every move is saved as it is made. */
export function ArrangeList({ onDone }: { onDone(): void }) {
  const saveOrder = useSaveRosterOrder();
  // Kept here too, or a dropped row would spring back until the save had been read again.
  const [chosenIds, setChosenIds] = useState<readonly number[]>([]);
  const characters = inOrderOf(chosenIds, useRoster());

  function move(fromIndex: number, toIndex: number) {
    const ids = withMoved(characters, fromIndex, toIndex).map(({ id }) => id);
    setChosenIds(ids);
    saveOrder(ids).catch(() => {
      setChosenIds([]);
      toastFailure();
    });
  }

  return (
    <>
      <ReorderList
        hint={t('roster.arrange.hint')}
        rows={characters}
        keyOf={({ id }) => String(id)}
        renderRow={({ id, name }, index) => (
          <ReorderRow
            name={name}
            canMove={(by) => characters[index + by] !== undefined}
            onMove={(by) => move(index, index + by)}
            testID="arrange-row">
            <Portrait id={id} />
            <VStack fills>
              <AppText variant="name" numberOfLines={1} testID="roster-name">
                {name}
              </AppText>
            </VStack>
          </ReorderRow>
        )}
        onDrop={move}
      />
      <ActionBar>
        <Button variant="primary" label={t('common.done')} onPress={onDone} />
      </ActionBar>
    </>
  );
}
