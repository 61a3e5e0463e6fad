import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { obstacleTo, type Move } from '@/features/plans/editing';
import type { ScheduledStep } from '@/features/plans/schedule';
import { levelNameOf, type SkillCatalogue } from '@/features/skills/catalogue';
import { formatEffort } from '@/features/skills/effort';
import { stepKey } from '@/features/skills/steps';
import { t } from '@/i18n';
import {
  ActionBar,
  AppText,
  Button,
  HStack,
  IconButton,
  ReorderList,
  ReorderRow,
  VStack,
} from '../ui';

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
  const [wantedStart, setStart] = useState(0);
  const [refusedDrops, setRefusedDrops] = useState(0);
  const start = clamp(wantedStart, 0, Math.max(0, steps.length - 1));
  const page = steps.slice(start, start + PAGE_SIZE);
  const end = start + page.length;

  function drop(fromIndex: number, toIndex: number) {
    const [step, past] = [page[fromIndex], page[toIndex]];
    if (!step || !past || step === past) return;
    if (obstacleTo({ step, past }, catalogue)) setRefusedDrops(refusedDrops + 1);
    onMove({ step, past });
  }

  const turnPage = (by: number) => setStart(start + by * PAGE_STRIDE);

  function renderStep(step: ScheduledStep) {
    const name = levelNameOf(step, catalogue);
    const moveBy = (by: number) => {
      const past = steps[steps.indexOf(step) + by];
      return past && !obstacleTo({ step, past }, catalogue) ? { step, past } : null;
    };
    return (
      <ReorderRow
        name={name}
        canMove={(by) => moveBy(by) !== null}
        onMove={(by) => {
          const move = moveBy(by);
          if (move) onMove(move);
        }}
        testID="movable-step">
        <VStack gap="none" fills>
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" tone="muted">
            {formatEffort(step)}
          </AppText>
        </VStack>
      </ReorderRow>
    );
  }

  return (
    <>
      <ReorderList
        key={start}
        hint={t('plans.reorder.hint')}
        rows={page}
        keyOf={stepKey}
        renderRow={renderStep}
        onDrop={drop}
        refusedDrops={refusedDrops}
      />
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
