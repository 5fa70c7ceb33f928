import {
  type Query,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { LiveTopic } from '@/services/api/schema';
import { connectLiveUpdates } from '@/services/liveUpdates';
import { invalidateTopics } from '@/services/queryCache';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

/**
 * Invalidation does not restart a first load or a hidden screen's request, and their
 * answer then counts as fresh although it may predate the change.
 */
function invalidateAfterPendingFetches(
  queryClient: QueryClient,
  topics?: LiveTopic[],
): void {
  const isAffected = ({ meta }: Query): boolean =>
    !topics || topics.some((topic) => meta?.topics.includes(topic));
  const queries = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: (query) =>
      isAffected(query) &&
      (query.state.data === undefined || !query.isActive()),
  });
  for (const { promise, queryKey } of queries)
    void Promise.allSettled([promise]).then(() =>
      // The timeout lets the query store its answer first.
      setTimeout(() =>
        queryClient.invalidateQueries({ queryKey, exact: true }),
      ),
    );
}

/** Refetches what the server reports as changed, while the app is in the foreground. */
export function useLiveUpdates(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const token = useSession().session?.token;
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isForeground || !isOnline) return;
    return connectLiveUpdates(services, token, {
      onReady() {
        invalidateAfterPendingFetches(queryClient);
        void queryClient.invalidateQueries();
      },
      onTopics(topics) {
        invalidateAfterPendingFetches(queryClient, topics);
        void invalidateTopics(queryClient, topics);
      },
      // This refetches the current member, and the API's refusal of that ends the session.
      onUnauthenticated: () => void invalidateTopics(queryClient, ['members']),
    });
  }, [services, queryClient, token, isForeground, isOnline]);
}
