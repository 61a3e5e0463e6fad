import type { Href } from 'expo-router';
import type { Read } from '@/hooks/useRead';
import { ErrorState, ScrollPage, Skeleton } from '../ui';
import { Screen } from './Screen';

const NO_SECTIONS: string[] = [];

/** Stands for reads that have not answered, on a page that is of use without any character. */
export function PendingRead({ reads }: { reads: Read<unknown>[] }) {
  const failed = reads.filter((read) => read.hasFailed);
  if (failed.length === 0) return <Skeleton />;
  return <ErrorState onRetry={() => failed.forEach((read) => read.retry())} />;
}

interface PendingScreenProps {
  title: string;
  parent: Href;
  reads: Read<unknown>[];
}

/** A detail screen that does not yet know what it is about. */
export function PendingScreen({ reads, ...header }: PendingScreenProps) {
  return (
    <Screen {...header} sectionIds={NO_SECTIONS}>
      <ScrollPage>
        <PendingRead reads={reads} />
      </ScrollPage>
    </Screen>
  );
}
