import { createApiClient } from './api/client';
import { ApiError } from './api/errors';
import type { Services } from './types';

/**
 * Ends the session of `token` on the server, and with it the pushes to this phone.
 * Rejects, and keeps the stored token for another attempt, when the server is unreachable or failing.
 */
export async function revokeToken(
  services: Services,
  token: string,
): Promise<void> {
  try {
    const { response } = await createApiClient(services, { token }).POST(
      '/auth/sign-out',
    );
    // A captive portal answers 200.
    if (response.status !== 204) return;
  } catch (error) {
    const hasSessionEnded =
      error instanceof ApiError && [401, 403].includes(error.status);
    if (!hasSessionEnded) throw error;
  }
  await services.signedOutTokenStore.removeToken();
}

/** Repeats the revocation of a sign-out that did not reach the server. */
export async function revokeSignedOutToken(services: Services): Promise<void> {
  const token = await services.signedOutTokenStore.getToken();
  if (token) await revokeToken(services, token);
}
