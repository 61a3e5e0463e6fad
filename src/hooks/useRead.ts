import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { use, useState } from 'react';
import { useCore, VisibleContext } from './core';
import { liveReadsOf, type Reader } from './liveReads';

export interface Read<Data> {
  /** Undefined until the first answer. When the arguments change, the last answer stays meanwhile. */
  data: Data | undefined;
  /** `data` answers earlier arguments. */
  isOutdated: boolean;
  hasFailed: boolean;
  retry(): void;
}

/**
 * Reads from the database, and again whenever a table that it used is written.
 * `read` is a module-level function, and its arguments are plain data.
 */
export function useRead<Args extends unknown[], Data>(
  read: Reader<Args, Data>,
  ...args: Args
): Read<Data> {
  const { readId, trackedDb } = liveReadsOf(useCore()).track(read);
  const { data, isPlaceholderData, isError, refetch } = useQuery({
    queryKey: [readId, ...args],
    // Boxed, because TanStack Query refuses an undefined answer.
    queryFn: async () => ({ answer: await read(trackedDb, ...args) }),
    placeholderData: keepPreviousData,
    subscribed: use(VisibleContext),
  });
  return {
    data: data?.answer,
    isOutdated: isPlaceholderData,
    hasFailed: isError,
    retry: () => void refetch(),
  };
}

const FIRST_ROWS = 60;

/** The first rows of a long list. Give `loadMore` to the list's `onEndReached`. */
export function useGrowingRead<Filter, Row>(
  read: Reader<[filter: Filter, limit: number], Row[]>,
  filter: Filter
) {
  const filterKey = JSON.stringify(filter);
  const [grown, setGrown] = useState({ filterKey, limit: FIRST_ROWS });
  const limit = grown.filterKey === filterKey ? grown.limit : FIRST_ROWS;
  const rows = useRead(read, filter, limit);
  const hasMore = (rows.data?.length ?? 0) >= limit;
  return {
    ...rows,
    hasMore,
    loadMore() {
      if (hasMore && !rows.isOutdated) setGrown({ filterKey, limit: limit * 2 });
    },
  };
}
