import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { Notification, NotificationCategory } from '@/services/api/schema';
import type { NotificationData } from '@/services/device/notificationCenter';
import type { RootStackParamList } from './types';

function buildAction<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): NavigationAction {
  // Without `pop`, a second set of tabs would open above the current screen.
  return CommonActions.navigate(name, params, { pop: name === 'Tabs' });
}

// Functions, because a nested navigator ignores a params object that it has already handled.
const categoryActionBuilders: Record<
  NotificationCategory,
  () => NavigationAction
> = {
  open_shift: () => buildAction('Tabs', { screen: 'OpenShifts' }),
  bid: () => buildAction('Tabs', { screen: 'OpenShifts' }),
  swap: () => buildAction('Tabs', { screen: 'Requests' }),
  pto: () => buildAction('Tabs', { screen: 'Requests' }),
  event: () =>
    buildAction('Tabs', { screen: 'Schedule', params: { view: 'mine' } }),
  reminder: () =>
    buildAction('Tabs', { screen: 'Schedule', params: { view: 'mine' } }),
  message: () => buildAction('Messages'),
};

/** Opens the record that a notification is about, or its category's screen for a summary. */
export function buildNotificationAction({
  category,
  recordType,
  recordId: id,
}: Notification): NavigationAction {
  if (recordType === 'payroll_export') return buildAction('PayrollExports');
  if (id === null) return categoryActionBuilders[category]();
  switch (recordType) {
    case 'shift':
      return buildAction('ShiftDetail', { shiftId: id });
    case 'swap':
    case 'bid':
    case 'time_off':
    case 'correction':
      return buildAction('RequestDetail', { kind: recordType, id });
    case 'event':
      return buildAction('EventDetail', { eventId: id });
    case 'message':
      return buildAction('MessageDetail', { messageId: id });
    default:
      return categoryActionBuilders[category]();
  }
}

/** Opens the shift of a tapped reminder, or the category's screen of a tapped push. */
export function buildTapAction({
  shiftId,
  category,
}: NotificationData): NavigationAction {
  if (typeof shiftId === 'string')
    return buildAction('ShiftDetail', { shiftId });
  return isCategory(category)
    ? categoryActionBuilders[category]()
    : buildAction('Notifications');
}

function isCategory(value: unknown): value is NotificationCategory {
  return Object.keys(categoryActionBuilders).includes(String(value));
}
