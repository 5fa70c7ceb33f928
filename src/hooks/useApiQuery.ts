import {
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient } from '@/services/api/client';
import type { Page } from '@/services/api/pages';
import type { LiveTopic } from '@/services/api/schema';
import { useApi } from './useApi';
import { useDeferredIsFocused } from './useDeferredIsFocused';

interface QueryDefinition {
  queryKey: QueryKey;
  /** The live updates that make the data stale. */
  topics: LiveTopic[];
  /** Keeps the data on the device for offline reads. */
  isPersisted?: boolean;
  isEnabled?: boolean;
  /** Shows the previous key's data while a new search or preview loads. */
  keepsPreviousData?: boolean;
  /** For data that changes with time alone, which no live update announces. */
  pollIntervalMs?: number;
}

export interface ApiQuery<Data> extends QueryDefinition {
  load: (api: ApiClient) => Promise<Data>;
}

export interface PagedApiQuery<Item> extends QueryDefinition {
  loadPage: (api: ApiClient, cursor: string | undefined) => Promise<Page<Item>>;
}

export type QueryResult<Data> = UseQueryResult<Data>;
export type PagedQueryResult<Item> = UseInfiniteQueryResult<Item[]>;

function toSharedOptions({
  queryKey,
  topics,
  isPersisted,
  isEnabled = true,
  keepsPreviousData,
  pollIntervalMs,
}: QueryDefinition) {
  return {
    queryKey,
    meta: { topics, isPersisted },
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    refetchInterval: pollIntervalMs,
  };
}

export function toQueryOptions<Data>(
  api: ApiClient,
  query: ApiQuery<Data>,
): UseQueryOptions<Data> {
  return { ...toSharedOptions(query), queryFn: () => query.load(api) };
}

function toPagedQueryOptions<Item>(api: ApiClient, query: PagedApiQuery<Item>) {
  return infiniteQueryOptions({
    ...toSharedOptions(query),
    queryFn: ({ pageParam }) => query.loadPage(api, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Loads a query into the cache unless it is fresh there. A failure is left for the screen that reads it. */
export function prefetchApiQuery(
  queryClient: QueryClient,
  api: ApiClient,
  query: ApiQuery<unknown> | PagedApiQuery<unknown>,
): Promise<void> {
  return 'load' in query
    ? queryClient.prefetchQuery(toQueryOptions(api, query))
    : queryClient.prefetchInfiniteQuery(toPagedQueryOptions(api, query));
}

/** Loads data for a screen. It refetches only while that screen is visible, and on return if it went stale. */
export function useApiQuery<Data>(query: ApiQuery<Data>): QueryResult<Data> {
  return useQuery({
    ...toQueryOptions(useApi(), query),
    subscribed: useDeferredIsFocused(),
  });
}

/** `useApiQuery` for data that must stay current whichever screen is visible. */
export function useGlobalApiQuery<Data>(
  query: ApiQuery<Data>,
): QueryResult<Data> {
  return useQuery(toQueryOptions(useApi(), query));
}

/** `useApiQuery` for a paged list. `data` holds the items of all loaded pages. */
export function usePagedApiQuery<Item>(
  query: PagedApiQuery<Item>,
): PagedQueryResult<Item> {
  return useInfiniteQuery({
    ...toPagedQueryOptions(useApi(), query),
    select: flattenPages<Item>,
    subscribed: useDeferredIsFocused(),
  });
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
