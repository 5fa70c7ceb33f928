import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useIsForeground } from '@/hooks/device/useIsForeground';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { createApiClient, unwrapResponse } from '@/services/api/client';
import { removePersistedQueries } from '@/services/queryCache';
import {
  loadSession,
  removeSession,
  saveSession,
  type Session,
} from '@/services/sessionStore';
import { revokeSignedOutToken, revokeToken } from '@/services/signOut';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

type SignOutListener = () => Promise<unknown>;

interface SessionState {
  session: Session | null;
  /** True when the server, not the member, ended the last session. */
  wasSessionRefused: boolean;
  /** Stores a session token. Rejects with ApiError `not_enrolled` when its address is not a member's. */
  signIn: (token: string) => Promise<void>;
  /** Returns to Sign-in at once, and revokes the token as soon as the server can be reached. */
  signOut: () => Promise<void>;
  /** Returns to Sign-in after the server has refused the token. */
  discardSession: () => Promise<void>;
  /** Runs `listener` at sign-out, before the token is revoked. Returns the unsubscribe function. */
  addSignOutListener: (listener: SignOutListener) => () => void;
}

const SessionContext = createContext<SessionState | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [session, setSession] = useState<Session | null>();
  const [wasSessionRefused, setWasSessionRefused] = useState(false);
  const [signOutListeners] = useState(() => new Set<SignOutListener>());

  useEffect(() => {
    loadSession(services).then(setSession, () => setSession(null));
  }, [services]);

  const isOnline = useIsOnline();
  const canRevoke = useIsForeground() && isOnline;
  useEffect(() => {
    if (canRevoke) void Promise.allSettled([revokeSignedOutToken(services)]);
  }, [services, canRevoke]);

  const state = useMemo((): SessionState => {
    async function clearSession(): Promise<void> {
      setSession(null);
      // One failed step must not leave the others' data on a shared phone.
      await Promise.allSettled([
        removeSession(services),
        removePersistedQueries(services.storage),
        services.reminders.cancelAll(),
      ]);
    }

    return {
      session: session ?? null,
      wasSessionRefused,
      discardSession() {
        setWasSessionRefused(true);
        return clearSession();
      },
      async signIn(token) {
        const member = await unwrapResponse(
          createApiClient(services, { token }).GET('/me'),
        );
        const newSession = { token, memberId: member.id };
        await saveSession(services, newSession);
        setWasSessionRefused(false);
        setSession(newSession);
      },
      async signOut() {
        if (!session) return;
        const listenerResults = [...signOutListeners].map((listener) =>
          listener(),
        );
        await Promise.allSettled([
          services.signedOutTokenStore.setToken(session.token),
          clearSession(),
          ...listenerResults,
        ]);
        await Promise.allSettled([revokeToken(services, session.token)]);
      },
      addSignOutListener(listener) {
        signOutListeners.add(listener);
        return () => signOutListeners.delete(listener);
      },
    };
  }, [services, session, wasSessionRefused, signOutListeners]);

  if (session === undefined) return null;
  return <SessionContext value={state}>{children}</SessionContext>;
}

export function useSession(): SessionState {
  return useRequiredContext(SessionContext, 'SessionContext');
}
