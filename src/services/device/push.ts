import * as Notifications from 'expo-notifications';
import type { ApiClient } from '../api/client';
import { createPushGateway, type PushGateway } from '../pushGateway';

export interface PushService {
  /** Returns the APNs or FCM token. Rejects offline, and in a build without push credentials. */
  getDeviceToken(): Promise<string>;
  /** Calls `listener` when the platform issues a token. Returns the unsubscribe function. */
  subscribeToToken(listener: (token: string) => void): () => void;
  /** Makes the platform stop delivering to the current token. */
  revokeDeviceToken(): Promise<void>;
  createGateway(api: ApiClient): PushGateway;
}

export const devicePush: PushService = {
  getDeviceToken: async () =>
    String((await Notifications.getDevicePushTokenAsync()).data),
  subscribeToToken(listener) {
    const subscription = Notifications.addPushTokenListener(({ data }) =>
      listener(String(data)),
    );
    return () => subscription.remove();
  },
  revokeDeviceToken: () => Notifications.unregisterForNotificationsAsync(),
  createGateway: createPushGateway,
};
