import * as Notifications from 'expo-notifications';

export interface ReminderScheduler {
  cancelAll(): Promise<void>;
}

export const deviceReminders: ReminderScheduler = {
  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
};
