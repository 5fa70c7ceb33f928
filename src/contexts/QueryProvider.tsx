import { QueryClientProvider } from '@tanstack/react-query';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
} from 'react';
import { createQueryClient } from '@/services/queryCache';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

/** Gives each member their own cache and component tree, so nothing carries over on a shared phone. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const cacheOwner = useSession().session?.memberId ?? 'signedOut';
  const queryClient = useMemo(
    () => createQueryClient(storage, cacheOwner),
    [storage, cacheOwner],
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider key={cacheOwner} client={queryClient}>
      {children}
    </QueryClientProvider>
  );
}
