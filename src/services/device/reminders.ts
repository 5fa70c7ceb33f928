import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  deviceNotificationCenter,
  type NotificationCenter,
} from './notificationCenter';

export interface Reminder {
  shiftId: string;
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
}

export interface ReminderScheduler extends NotificationCenter {
  /** Makes `reminders` the only scheduled ones. */
  replaceAll(reminders: Reminder[]): Promise<void>;
  /** Removes the scheduled reminders, and the notifications that are already showing. */
  cancelAll(): Promise<void>;
  /** Present on phones that deliver reminders late until the user allows exact alarms. */
  openExactAlarmSettings?: () => Promise<void>;
}

const deniesExactAlarmsByDefault =
  Platform.OS === 'android' && Platform.Version >= 34;
const exactAlarmIntent = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

/** Replaces by identifier instead of cancelling all, so an app that is killed midway keeps its reminders. */
async function writeReminders(reminders: Reminder[]): Promise<void> {
  const scheduledRequests =
    await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of scheduledRequests)
    if (!reminders.some(({ shiftId }) => shiftId === identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  for (const { shiftId, fireAt, title, body } of reminders)
    await Notifications.scheduleNotificationAsync({
      identifier: shiftId,
      content: { title, body, sound: true, data: { shiftId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: 'reminders',
      },
    });
}

let previousWrite: Promise<unknown> = Promise.resolve();

/** Writes run in call order, so a slow rebuild cannot restore reminders after a sign-out. */
function replaceAll(reminders: Reminder[]): Promise<void> {
  const write = previousWrite.then(() => writeReminders(reminders));
  previousWrite = Promise.allSettled([write]);
  return write;
}

export const deviceReminders: ReminderScheduler = {
  ...deviceNotificationCenter,
  replaceAll,
  async cancelAll() {
    await replaceAll([]);
    await Notifications.dismissAllNotificationsAsync();
  },
  openExactAlarmSettings: deniesExactAlarmsByDefault
    ? () => Linking.sendIntent(exactAlarmIntent)
    : undefined,
};
