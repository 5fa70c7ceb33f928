import { useEffect, useMemo, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useApi } from '@/hooks/useApi';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

/**
 * Keeps this phone's push token attached to the signed-in member. A token needs no permission.
 * A step that fails is repeated on the next reconnection or return to the foreground.
 */
export function usePushRegistration(): void {
  const { push } = useServices();
  const { addSignOutListener } = useSession();
  const api = useApi();
  const gateway = useMemo(() => push.createGateway(api), [push, api]);
  const isOnline = useIsOnline();
  const canRegister = useIsForeground() && isOnline;
  const [token, setToken] = useState<string>();

  useEffect(() => push.subscribeToToken(setToken), [push]);

  useEffect(() => {
    if (canRegister)
      void Promise.allSettled([push.getDeviceToken().then(setToken)]);
  }, [push, canRegister]);

  useEffect(() => {
    if (token && canRegister)
      void Promise.allSettled([gateway.register(token)]);
  }, [gateway, token, canRegister]);

  useEffect(() => {
    if (!token) return;
    // Revoking the token stops the pushes even when the server cannot be reached.
    return addSignOutListener(() =>
      Promise.allSettled([gateway.unregister(token), push.revokeDeviceToken()]),
    );
  }, [addSignOutListener, gateway, push, token]);
}
