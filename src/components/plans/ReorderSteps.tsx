import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import { space, TOUCH_TARGET } from '@/design/tokens';
import { obstacleTo, type Move } from '@/features/plans/editing';
import type { ScheduledStep } from '@/features/plans/schedule';
import { levelNameOf, type SkillCatalogue } from '@/features/skills/catalogue';
import { formatEffort } from '@/features/skills/effort';
import { stepKey } from '@/features/skills/steps';
import { t } from '@/i18n';
import { ActionBar, AppText, Button, Card, HStack, Icon, IconButton, VStack } from '../ui';

interface ReorderStepsProps {
  steps: readonly ScheduledStep[];
  catalogue: SkillCatalogue;
  onMove(move: Move): void;
  onDone(): void;
}

// A sortable list draws every row, so a long plan goes a page at a time. Pages overlap, which
// lets a step be dragged from one to the next.
const PAGE_SIZE = 30;
const PAGE_STRIDE = 25;

export function ReorderSteps({ steps, catalogue, onMove, onDone }: ReorderStepsProps) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [wantedStart, setStart] = useState(0);
  const [refusedDrops, setRefusedDrops] = useState(0);
  const start = clamp(wantedStart, 0, Math.max(0, steps.length - 1));
  const page = steps.slice(start, start + PAGE_SIZE);
  const end = start + page.length;

  function drop({ fromIndex, toIndex }: SortableGridDragEndParams<ScheduledStep>) {
    const [step, past] = [page[fromIndex], page[toIndex]];
    if (!step || !past || step === past) return;
    // The list keeps a drop's order until its data changes, which a refused move may not do.
    if (obstacleTo({ step, past }, catalogue)) setRefusedDrops(refusedDrops + 1);
    onMove({ step, past });
  }

  function turnPage(by: number) {
    setStart(start + by * PAGE_STRIDE);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  function renderStep({ item: step }: { item: ScheduledStep }) {
    const name = levelNameOf(step, catalogue);
    const index = steps.indexOf(step);
    const arrow = (way: 'up' | 'down', past: ScheduledStep | undefined) => (
      <IconButton
        variant="bare"
        icon={`arrow-${way}`}
        label={t(`plans.move.${way}Spoken`, { name })}
        isDisabled={!past || !!obstacleTo({ step, past }, catalogue)}
        onPress={() => past && onMove({ step, past })}
      />
    );
    return (
      <Card isFlush testID="movable-step">
        <HStack gap="none" style={styles.row}>
          <Sortable.Handle>
            <VStack align="center" justify="center" style={styles.handle} testID="drag-handle">
              <Icon name="drag" tone="muted" />
            </VStack>
          </Sortable.Handle>
          <VStack gap="none" fills>
            <AppText variant="label">{name}</AppText>
            <AppText variant="caption" tone="muted">
              {formatEffort(step)}
            </AppText>
          </VStack>
          {arrow('up', steps[index - 1])}
          {arrow('down', steps[index + 1])}
        </HStack>
      </Card>
    );
  }

  return (
    <>
      <Animated.ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.page}>
        <AppText variant="detail" tone="muted">
          {t('plans.reorder.hint')}
        </AppText>
        <Sortable.Grid
          key={`${start}/${refusedDrops}`}
          customHandle
          data={page}
          keyExtractor={stepKey}
          renderItem={renderStep}
          onDragEnd={drop}
          rowGap={space.xs}
          scrollableRef={scroller}
          overDrag="vertical"
          dragActivationDelay={0}
          activeItemScale={1.02}
          itemEntering={null}
          itemExiting={null}
        />
      </Animated.ScrollView>
      <ActionBar>
        <HStack>
          {steps.length > PAGE_SIZE && (
            <>
              <IconButton
                icon="chevron-left"
                label={t('plans.reorder.earlier')}
                isDisabled={start === 0}
                onPress={() => turnPage(-1)}
              />
              <AppText variant="detail" tone="soft">
                {t('plans.reorder.page', { first: start + 1, last: end, total: steps.length })}
              </AppText>
              <IconButton
                icon="chevron-right"
                label={t('plans.reorder.later')}
                isDisabled={end === steps.length}
                onPress={() => turnPage(1)}
              />
            </>
          )}
          <Button fills variant="primary" label={t('common.done')} onPress={onDone} />
        </HStack>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.lg },
  row: { paddingVertical: space.xs, paddingRight: space.xs },
  handle: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
