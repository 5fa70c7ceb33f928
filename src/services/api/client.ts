import createClient, { type Client } from 'openapi-fetch';
import type { Services } from '@/services/types';
import { ApiError, type ErrorBody, NetworkError } from './errors';
import type { paths } from './schema';

export type ApiClient = Client<paths>;

const defaultTimeoutMs = 15_000;
/** For uploads, downloads and imports. */
export const transferTimeoutMs = 120_000;

interface ApiClientOptions {
  token?: string;
  timeoutMs?: number;
  onUnauthenticated?: () => void;
}

/** Returns a client whose calls reject with ApiError or NetworkError. Pass each call to `unwrapResponse`. */
export function createApiClient(
  services: Pick<Services, 'apiUrl' | 'fetch'>,
  {
    token,
    timeoutMs = defaultTimeoutMs,
    onUnauthenticated,
  }: ApiClientOptions = {},
): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await services
      .fetch(request, { signal })
      .catch((cause: unknown) => {
        throw new NetworkError(
          signal.aborted ? 'timeout' : 'unreachable',
          cause,
        );
      });
    if (response.ok) return response;

    const body: unknown = await response.json();
    // A proxy or captive portal answers in its own format, and its 401 must not sign anyone out.
    if (!isErrorBody(body)) throw new NetworkError('unreachable');
    if (response.status === 401) onUnauthenticated?.();
    throw new ApiError(response.status, body);
  }

  return createClient<paths>({
    baseUrl: services.apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetch: sendRequest,
  });
}

/** Returns the body of a successful call. A body that cannot be parsed did not come from the server. */
export async function unwrapResponse<Data>(
  call: Promise<{ data?: Data }>,
): Promise<Data> {
  try {
    return (await call).data as Data;
  } catch (error) {
    if (error instanceof ApiError || error instanceof NetworkError) throw error;
    throw new NetworkError('unreachable', error);
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'reason' in body &&
    'params' in body
  );
}
