import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import type { Page } from './api/pages';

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

/** `findCachedRecord` for an item of a paged list. */
export function findCachedItem<Item>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  isMatch: (item: Item) => boolean,
): CachedRecord<Item> | undefined {
  return findCachedRecord(
    queryClient,
    keyPrefix,
    ({ pages }: InfiniteData<Page<Item>>) =>
      pages.flatMap((page) => page.items).find(isMatch),
  );
}
