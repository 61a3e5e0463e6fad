import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinFacts } from '@/features/format';
import type { OwnerIds } from '@/features/owners';
import { ROSTER_SECTION_IDS } from '@/features/sync/freshness';
import { freshnessLine } from '@/features/sync/wording';
import { useCore } from '@/hooks/core';
import { useConnection, useFreshness, useIsSyncing } from '@/hooks/sync';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { Backdrop, IconButton, RefreshContext, useLayout, type Refresh } from '../ui';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { PaneContext } from './Split';
import { SyncNotice } from './SyncNotice';

/** True while a screen's data is arriving for the first time, when "nothing here" would be a lie. */
export const FirstSyncContext = createContext(false);

export interface ScreenProps extends ScreenHeaderProps {
  /** The sync sections whose data it shows, for "Last updated" and for failures. */
  sectionIds?: readonly string[];
  /** Whose data it shows and refreshes. By default, everyone's. */
  ownerIds?: OwnerIds;
  children: ReactNode;
  testID?: string;
}

function useRefresh(ownerIds: OwnerIds): Refresh {
  const { sync } = useCore();
  const { canRefresh } = useConnection();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return useMemo(
    () => ({
      isRefreshing,
      isDisabled: !canRefresh,
      onRefresh() {
        setIsRefreshing(true);
        void sync.refresh({ ownerIds }).then(() => setIsRefreshing(false));
      },
    }),
    [canRefresh, isRefreshing, ownerIds, sync]
  );
}

/** The frame of every screen: header, "Last updated", refreshing, and the offline banner. */
export function Screen({
  sectionIds = ROSTER_SECTION_IDS,
  ownerIds = null,
  subtitle,
  actions,
  children,
  testID,
  ...header
}: ScreenProps) {
  const freshness = useFreshness(sectionIds, ownerIds);
  const isSyncing = useIsSyncing(ownerIds);
  const refresh = useRefresh(ownerIds);
  const now = useNow();
  const insets = useSafeAreaInsets();
  const clearance = {
    paddingTop: insets.top,
    paddingLeft: useLayout().isWide ? 0 : insets.left,
    paddingRight: use(PaneContext) === 'list' ? 0 : insets.right,
  };

  const refreshButton = freshness?.owners !== 0 && (
    <IconButton
      variant="bare"
      icon="refresh"
      label={t('sync.refresh')}
      isBusy={isSyncing && !refresh.isDisabled}
      isDisabled={refresh.isDisabled}
      onPress={refresh.onRefresh}
    />
  );

  return (
    <Backdrop style={[styles.screen, clearance]} testID={testID}>
      <ScreenHeader
        {...header}
        subtitle={joinFacts(subtitle, freshness && freshnessLine(freshness, isSyncing, now))}
        actions={
          <>
            {actions}
            {refreshButton}
          </>
        }
      />
      <SyncNotice failures={freshness?.failures ?? []} />
      <RefreshContext value={refresh}>
        <FirstSyncContext value={isSyncing && freshness?.updatedAt === null}>
          {children}
        </FirstSyncContext>
      </RefreshContext>
    </Backdrop>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
