import type {
  NotificationData,
  NotificationPermission,
} from '@/services/device/notificationCenter';
import type { Reminder, ReminderScheduler } from '@/services/device/reminders';
import { darkTheme, fontFamilies } from '@/theme';

/** Set it to `requestable` or `blocked` to see those states. */
const permissionKey = 'dev:notificationPermission';
const bannerId = 'reminder-banner';
const bannerDurationMs = 20_000;

const tapListeners = new Set<(data: NotificationData) => void>();
let scheduledReminders: Reminder[] = [];
let pollTimer: ReturnType<typeof setInterval> | undefined;

function removeBanner(): void {
  document.getElementById(bannerId)?.remove();
}

function showBanner({ shiftId, title, body }: Reminder): void {
  removeBanner();
  const banner = document.createElement('button');
  banner.id = bannerId;
  banner.dataset.firedAt = new Date().toISOString();
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = `position: fixed; top: 12px; left: 12px; width: calc(100% - 24px); z-index: 10000;
    padding: 16px; border: 0; border-radius: 16px; text-align: left; white-space: pre-line;
    font: 14px/20px ${fontFamilies.medium}; color: ${darkTheme.colors.text}; background: ${darkTheme.colors.border}`;
  banner.onclick = () => {
    banner.remove();
    tapListeners.forEach((listener) => listener({ shiftId }));
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), bannerDurationMs);
}

function fireDueReminders(): void {
  const now = Date.now();
  scheduledReminders.filter(({ fireAt }) => fireAt <= now).forEach(showBanner);
  scheduledReminders = scheduledReminders.filter(({ fireAt }) => fireAt > now);
}

/** Shows each reminder as a banner over the page. It polls the clock, so it follows one that a test moves. */
export const browserReminders: ReminderScheduler = {
  configurePresentation: async () => undefined,
  getPermission: async () =>
    (localStorage.getItem(permissionKey) ??
      'granted') as NotificationPermission,
  async requestPermission() {
    localStorage.removeItem(permissionKey);
    return 'granted';
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
  async replaceAll(reminders) {
    fireDueReminders();
    scheduledReminders = reminders;
    pollTimer ??= setInterval(fireDueReminders, 500);
  },
  async cancelAll() {
    scheduledReminders = [];
    removeBanner();
  },
};
