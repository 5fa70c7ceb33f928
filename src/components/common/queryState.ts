import { ApiError } from '@/services/api/errors';

/** The part of a query result that the loading, failed and offline states need. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

/** Returns the data to show: none once the server says that the record is gone or no longer the user's to see. */
export function getVisibleData<Data>({
  data,
  error,
}: QueryState<Data>): Data | undefined {
  return error instanceof ApiError && [403, 404].includes(error.status)
    ? undefined
    : data;
}
