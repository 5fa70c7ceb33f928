import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import type { LiveTopic } from './api/schema';
import { createBoundedStorage } from './boundedStorage';
import type { KeyValueStorage } from './device/storage';

export interface QueryMeta extends Record<string, unknown> {
  /** The live updates that make the data stale. */
  topics: LiveTopic[];
  /** Keeps the data on the device for offline reads. */
  isPersisted?: boolean;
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

export function invalidateTopics(
  queryClient: QueryClient,
  topics: LiveTopic[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) =>
      topics.some((topic) => query.meta?.topics.includes(topic)),
  });
}

export async function removePersistedQueries(
  storage: KeyValueStorage,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(
    keys.filter((key) => key.startsWith(storageKeyPrefix)),
  );
}
