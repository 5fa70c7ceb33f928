import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { connectLiveUpdates } from '@/services/liveUpdates';
import { invalidateTopics } from '@/services/queryCache';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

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
      onReady: () => void invalidateTopics(queryClient, 'all'),
      onTopics: (topics) => void invalidateTopics(queryClient, topics),
      // This refetches the current member, and the API's refusal of that ends the session.
      onUnauthenticated: () => void invalidateTopics(queryClient, ['members']),
    });
  }, [services, queryClient, token, isForeground, isOnline]);
}
