import type { QueryClient, QueryKey } from '@tanstack/react-query';

export interface CachedRecord<Data> {
  data: Data;
  dataUpdatedAt: number;
}

/** Returns a record from the most recently updated query that holds it, among those whose key starts with `keyPrefix`. */
export function findCachedRecord<QueryData, Data>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  findRecord: (queryData: QueryData) => Data | undefined,
): CachedRecord<Data> | undefined {
  const records = queryClient
    .getQueriesData<QueryData>({ queryKey: keyPrefix })
    .flatMap(([queryKey, queryData]) => {
      const data = queryData === undefined ? undefined : findRecord(queryData);
      const state = queryClient.getQueryState(queryKey);
      return data && state
        ? [{ data, dataUpdatedAt: state.dataUpdatedAt }]
        : [];
    });
  return records.sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];
}
