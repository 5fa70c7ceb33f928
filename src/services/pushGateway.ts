import { Platform } from 'react-native';
import { type ApiClient, unwrapResponse } from './api/client';

/** Tells the server where the signed-in member's pushes go. */
export interface PushGateway {
  register(token: string): Promise<void>;
  unregister(token: string): Promise<void>;
}

export function createPushGateway(api: ApiClient): PushGateway {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    register: (token) =>
      unwrapResponse(api.POST('/push-tokens', { body: { token, platform } })),
    unregister: (token) =>
      unwrapResponse(api.POST('/push-tokens/unregister', { body: { token } })),
  };
}
