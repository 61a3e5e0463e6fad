import { router } from 'expo-router';
import { createContext, use, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { byMonth } from '@/features/killmails/wording';
import { useBackfill, useKillmails, useKillmailTotals } from '@/hooks/killmails';
import { useOwnerScope } from '@/hooks/ownerScope';
import { t } from '@/i18n';
import { OwnerChip, ReadState, toastFailure } from '../shell';
import { FirstSyncContext } from '../shell/Screen';
import { EmptyState, GroupedList, HStack, Segmented, Skeleton } from '../ui';
import { BackfillFooter, BackfillStatus } from './Backfill';
import { KillmailRow } from './KillmailRow';
import { Scoreline } from './Scoreline';

export const KILLMAIL_SECTION_IDS = ['killmails'];

/** Present where a killmail shows beside the list. */
export const KillmailChoiceContext = createContext<{
  shownId: number | undefined;
  open(id: number): void;
} | null>(null);

const SIDES = ['all', 'kills', 'losses'] as const;
// A shorter list is at its end without any scrolling, which asks for nothing.
const ROWS_TO_SCROLL = 50;

export function KillmailList() {
  const { ownerIds, narrowTo } = useOwnerScope();
  const choice = use(KillmailChoiceContext);
  const [side, setSide] = useState<(typeof SIDES)[number]>('all');
  const killmails = useKillmails({ ownerIds, side });
  const { data: totals } = useKillmailTotals(ownerIds);
  const backfill = useBackfill(ownerIds);
  const sections = useMemo(() => byMonth(killmails.data ?? []), [killmails.data]);
  const isArriving = use(FirstSyncContext) || (backfill?.isBusy && backfill.waiting > 0);
  const hasNone = totals?.kills.count === 0 && totals.losses.count === 0;

  function open(id: number) {
    if (choice) choice.open(id);
    else router.push(`/killmails/${id}${ownerIds ? `?owner=${ownerIds.join()}` : ''}`);
  }

  function readOn() {
    if (killmails.hasMore || killmails.isOutdated) return killmails.loadMore();
    const wasScrolled = (killmails.data?.length ?? 0) >= ROWS_TO_SCROLL;
    if (wasScrolled && backfill?.canGoFurther) backfill.goFurther().catch(toastFailure);
  }

  return (
    <GroupedList
      testID="killmail-list"
      header={
        <>
          <Scoreline totals={isArriving && hasNone ? undefined : totals} />
          <HStack wraps>
            <View style={styles.sides}>
              <Segmented
                label={t('killmails.sides.label')}
                options={SIDES.map((value) => ({ value, label: t(`killmails.sides.${value}`) }))}
                value={side}
                onChange={setSide}
              />
            </View>
            <OwnerChip charactersOnly />
          </HStack>
          {backfill && <BackfillStatus backfill={backfill} />}
        </>
      }
      sections={sections}
      keyOf={({ id }) => id}
      renderRow={(killmail) => (
        <KillmailRow
          killmail={killmail}
          showsOwners={narrowTo !== undefined}
          isSelected={killmail.id === choice?.shownId}
          onPress={() => open(killmail.id)}
        />
      )}
      empty={
        <ReadState read={killmails}>
          {isArriving ? (
            <Skeleton />
          ) : (
            <EmptyState
              icon="crosshairs"
              title={t(`killmails.empty.${side}`)}
              message={t('killmails.empty.message')}
            />
          )}
        </ReadState>
      }
      footer={
        backfill && killmails.data && !killmails.hasMore && <BackfillFooter backfill={backfill} />
      }
      onEndReached={readOn}
    />
  );
}

const styles = StyleSheet.create({ sides: { flexGrow: 1, maxWidth: '100%' } });
