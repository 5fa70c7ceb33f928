import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { type Query, QueryClient } from '@tanstack/react-query';
import type { LiveTopic } from './api/schema';
import { createBoundedStorage } from './boundedStorage';
import type { KeyValueStorage } from './device/storage';

interface QueryMeta extends Record<string, unknown> {
  /** The live updates that make the data stale. */
  topics: LiveTopic[];
  /** Keeps the data on the device for offline reads. */
  isPersisted?: boolean;
  /** Marks an observer that shows nothing and only keeps the stored copy current. */
  isBackground?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}

const storageKeyPrefix = 'cache:';
const maxAgeMs = 90 * 24 * 60 * 60 * 1000;

/** Returns a client whose persisted queries belong to one member. */
export function createQueryClient(
  storage: KeyValueStorage,
  memberId: string,
): QueryClient {
  const persister = createQueryPersister({
    storage: createBoundedStorage(storage, `${storageKeyPrefix}index`),
    prefix: storageKeyPrefix + memberId,
    maxAge: maxAgeMs,
    refetchOnRestore: 'always',
    filters: { predicate: (query) => query.meta?.isPersisted === true },
  });
  return new QueryClient({
    defaultOptions: {
      // networkMode 'always' makes an offline request fail at once instead of waiting to run later.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: 30_000,
        persister: persister.persisterFn,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Marks the queries of `topics` as stale, and refetches the observed ones that pass `shouldRefetch`. */
export function invalidateTopics(
  queryClient: QueryClient,
  topics: LiveTopic[] | 'all',
  shouldRefetch: (query: Query) => boolean = () => true,
): Promise<void> {
  const predicate = ({ meta }: Query): boolean =>
    topics === 'all' || topics.some((topic) => meta?.topics.includes(topic));
  queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined || !query.isActive())
    .forEach((query) => invalidateAfterFetch(queryClient, query));
  void queryClient.invalidateQueries({ predicate, refetchType: 'none' });
  return queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => predicate(query) && shouldRefetch(query),
  });
}

export function hasForegroundObserver({ observers }: Query): boolean {
  return observers.some(({ options }) => !options.meta?.isBackground);
}

/**
 * Invalidation does not restart a first load or a hidden screen's request, and their
 * response then counts as fresh although it may predate the change.
 */
function invalidateAfterFetch(
  queryClient: QueryClient,
  { promise, queryKey }: Query,
): void {
  void Promise.allSettled([promise]).then(() =>
    // The timeout lets the query store its response first.
    setTimeout(() => queryClient.invalidateQueries({ queryKey, exact: true })),
  );
}

export async function removePersistedQueries(
  storage: KeyValueStorage,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(
    keys.filter((key) => key.startsWith(storageKeyPrefix)),
  );
}
