import { isRecordUnavailable } from '@/services/api/errors';
import type { CachedRecord } from '@/services/cachedRecord';

/** The part of a query result that the loading, failed and offline states need. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

/** Returns the data to show: none once the record is unavailable, even if it is cached. */
export function getVisibleData<Data>({
  data,
  error,
}: QueryState<Data>): Data | undefined {
  return isRecordUnavailable(error) ? undefined : data;
}

/** Substitutes a list's copy of a record while the record's own request is pending or has failed. */
export function applyCachedFallback<Data>(
  { data, error, dataUpdatedAt, refetch }: QueryState<Data>,
  findFallback: () => CachedRecord<Data> | undefined,
): QueryState<Data> {
  const fallback = data === undefined ? findFallback() : undefined;
  return { data, error, dataUpdatedAt, refetch, ...fallback };
}
