import type { ReminderScheduler } from '@/services/device/reminders';

export const browserReminders: ReminderScheduler = {
  cancelAll: async () => undefined,
};
