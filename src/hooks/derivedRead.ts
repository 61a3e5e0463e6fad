import type { Read } from './useRead';

/** Data worked out from other reads, which fails, waits and retries as they do. */
export function derivedRead<Data>(data: Data | undefined, ...sources: Read<unknown>[]): Read<Data> {
  return {
    data,
    isOutdated: sources.some((source) => source.isOutdated),
    hasFailed: sources.some((source) => source.hasFailed),
    retry: () => sources.forEach((source) => source.retry()),
  };
}
