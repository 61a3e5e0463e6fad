import { use, type ReactNode } from 'react';
import { useOwners } from '@/hooks/roster';
import type { Read } from '@/hooks/useRead';
import { t } from '@/i18n';
import { EmptyState, ErrorState, Skeleton } from '../ui';
import { goTo } from './destinations';
import { FirstSyncContext } from './Screen';

export function NoCharacters() {
  return (
    <EmptyState
      icon="account-plus-outline"
      title={t('shell.noCharacters.title')}
      message={t('shell.noCharacters.message')}
      action={{ label: t('shell.goToRoster'), onPress: () => goTo('/') }}
    />
  );
}

/** Stands where there are no rows: failed, loading, no characters, or else its children. */
export function ReadState({ read, children }: { read: Read<unknown>; children?: ReactNode }) {
  const hasOwners = useOwners().size > 0;
  const isFirstSync = use(FirstSyncContext);
  if (read.hasFailed) return <ErrorState onRetry={read.retry} />;
  if (!hasOwners) return <NoCharacters />;
  return read.data === undefined || isFirstSync ? <Skeleton /> : children;
}
