import { useOrganization } from '@/contexts/MemberContext';
import { useServices } from '@/contexts/ServicesContext';
import { useNotificationPermission } from './useNotificationPermission';
import { useReminderAvailability } from './useReminders';
import { useStoredValue } from './useStoredValue';

interface NotificationSetupStep {
  name: 'request' | 'unblock' | 'allowExactAlarms';
  start: () => Promise<unknown>;
}

/** Returns what the member must do next for this phone to show notifications on time, or null. */
export function useNotificationSetupStep(): NotificationSetupStep | null {
  const {
    links,
    reminders: { openExactAlarmSettings },
  } = useServices();
  const { allowedNotifyCategories } = useOrganization();
  const { permission, requestPermission } = useNotificationPermission();
  const areRemindersOn = useReminderAvailability() === 'on';
  // The app cannot read the exact-alarm setting, so it leads there once.
  const [hasOpenedAlarmSettings, saveHasOpenedAlarmSettings] = useStoredValue(
    'hasOpenedAlarmSettings',
    false,
  );

  if (!permission || allowedNotifyCategories.length === 0) return null;
  if (permission === 'requestable')
    return { name: 'request', start: requestPermission };
  if (permission === 'blocked')
    return { name: 'unblock', start: () => links.openSettings() };
  if (
    !openExactAlarmSettings ||
    !areRemindersOn ||
    hasOpenedAlarmSettings !== false
  )
    return null;
  return {
    name: 'allowExactAlarms',
    start: () =>
      Promise.all([openExactAlarmSettings(), saveHasOpenedAlarmSettings(true)]),
  };
}
