import * as Notifications from 'expo-notifications';

export interface PushService {
  getDeviceToken(): Promise<string>;
}

export const devicePush: PushService = {
  getDeviceToken: async () =>
    String((await Notifications.getDevicePushTokenAsync()).data),
};
