import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** `blocked` can be changed only in the phone's settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

/** The names of Android's notification channels, by channel id. */
interface ChannelNames {
  reminders: string;
  updates: string;
}

/** A push carries `category`; a reminder carries `shiftId`. */
export type NotificationData = Record<string, unknown>;

/** The part of the phone that shows both pushes and reminders. */
export interface NotificationCenter {
  /** Must finish before `requestPermission`, because Android 13 prompts only once a channel exists. */
  configurePresentation(channelNames: ChannelNames): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Calls `listener` for each tap, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (data: NotificationData) => void): () => void;
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  const hasPrompt = Platform.OS !== 'android' || Platform.Version >= 33;
  return canAskAgain && hasPrompt ? 'requestable' : 'blocked';
}

function getNotificationData({
  content,
  trigger,
}: Notifications.NotificationRequest): NotificationData {
  // On iOS the data of a push that came straight from APNs is only in the trigger.
  const pushPayload = trigger && 'payload' in trigger ? trigger.payload : {};
  return { ...pushPayload, ...content.data };
}

export const deviceNotificationCenter: NotificationCenter = {
  async configurePresentation(channelNames) {
    // Without a handler nothing shows while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== 'android') return;
    for (const [channelId, name] of Object.entries(channelNames))
      await Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
  },
  getPermission: async () =>
    toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () =>
    toPermission(await Notifications.requestPermissionsAsync()),
  subscribeToTaps(listener) {
    function handleResponse(
      response: Notifications.NotificationResponse,
    ): void {
      Notifications.clearLastNotificationResponse();
      listener(getNotificationData(response.notification.request));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
