import { createApiClient, unwrapResponse } from './api/client';
import type { Language } from './api/schema';
import type { Services } from './types';

interface SignInPageOptions {
  /** Absent for the page that creates an organization. */
  organizationCode?: string;
  language: Language;
  appearance: 'light' | 'dark';
}

export interface SignInRedirect {
  token: string;
  state: string;
}

/** Stored, because the app can be killed while the sign-in page is open. */
interface PendingSignIn {
  state: string;
  codeVerifier: string;
}

const pendingSignInKey = 'signIn:pending';
const organizationCodeKey = 'signIn:organizationCode';

export class StateMismatchError extends Error {
  constructor() {
    super('state of the redirect does not match the pending sign-in');
  }
}

export function loadLastOrganizationCode({
  storage,
}: Services): Promise<string | null> {
  return storage.getItem(organizationCodeKey);
}

/** Opens the sign-in page once the server has answered and accepted the organization code. */
export async function openSignInPage(
  services: Services,
  { organizationCode, ...display }: SignInPageOptions,
): Promise<void> {
  const { apiUrl, authBrowser, createId, storage } = services;
  const api = createApiClient(services);
  if (organizationCode) {
    await unwrapResponse(
      api.GET('/auth/organization', {
        params: { query: { organizationCode } },
      }),
    );
    await storage.setItem(organizationCodeKey, organizationCode);
  } else {
    await unwrapResponse(api.GET('/readyz'));
  }

  const pending: PendingSignIn = {
    state: createId(),
    codeVerifier: createId() + createId(),
  };
  await storage.setItem(pendingSignInKey, JSON.stringify(pending));
  const query = new URLSearchParams({
    ...(organizationCode && { organizationCode }),
    ...display,
    codeChallenge: await authBrowser.computeChallenge(pending.codeVerifier),
    state: pending.state,
    redirectUri: authBrowser.redirectUri,
  });
  await authBrowser.openPage(`${apiUrl}/auth/sign-in?${query}`);
}

/** Returns null for a link that is not a sign-in redirect. */
export function parseRedirect(url: string): SignInRedirect | null {
  const query = new URLSearchParams(url.split(/[?#]/)[1]);
  const token = query.get('token');
  const state = query.get('state');
  return token && state ? { token, state } : null;
}

/** Returns the session token for a redirect, or null when no sign-in is pending. */
export async function exchangeRedirect(
  services: Services,
  { token, state }: SignInRedirect,
): Promise<string | null> {
  const { storage } = services;
  const storedValue = await storage.getItem(pendingSignInKey);
  if (!storedValue) return null;
  const pending: PendingSignIn = JSON.parse(storedValue);
  if (pending.state !== state) throw new StateMismatchError();

  const session = await unwrapResponse(
    createApiClient(services).POST('/auth/token', {
      body: { token, codeVerifier: pending.codeVerifier },
    }),
  );
  await storage.removeItem(pendingSignInKey);
  await storage.setItem(organizationCodeKey, session.organizationCode);
  return session.token;
}
