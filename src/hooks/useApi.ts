import { useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { type ApiClient, createApiClient } from '@/services/api/client';

/** Returns the API client of the current session. A 401 returns the app to Sign-in. */
export function useApi(timeoutMs?: number): ApiClient {
  const services = useServices();
  const { session, discardSession } = useSession();
  const token = session?.token;

  return useMemo(() => {
    async function handleUnauthenticated(): Promise<void> {
      // A late 401 for the previous member's token must not end the next member's session.
      if ((await services.tokenStore.getToken()) === token)
        await discardSession();
    }
    return createApiClient(services, {
      token,
      timeoutMs,
      onUnauthenticated: handleUnauthenticated,
    });
  }, [services, token, timeoutMs, discardSession]);
}
