import type {
  NotificationData,
  NotificationPermission,
} from '@/services/device/notificationCenter';
import type { Reminder, ReminderScheduler } from '@/services/device/reminders';

export class FakeReminders implements ReminderScheduler {
  scheduled: Reminder[] = [];
  permission: NotificationPermission = 'granted';
  /** The data of the notification whose tap launched the app. */
  launchData?: NotificationData;
  openExactAlarmSettings?: () => Promise<void>;

  configurePresentation = async () => undefined;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'requestable') this.permission = 'granted';
    return this.permission;
  }

  subscribeToTaps(listener: (data: NotificationData) => void) {
    if (this.launchData) listener(this.launchData);
    this.launchData = undefined;
    return () => undefined;
  }

  async replaceAll(reminders: Reminder[]) {
    this.scheduled = reminders;
  }

  async cancelAll() {
    this.scheduled = [];
  }
}
