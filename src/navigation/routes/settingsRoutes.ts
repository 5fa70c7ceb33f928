import { NotificationConfigScreen } from '@/screens/notifications/NotificationConfigScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import type { RouteTable } from '../types';

export type SettingsParamList = {
  Settings: undefined;
  Notifications: undefined;
  NotificationConfig: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {
  Settings: { component: SettingsScreen },
  Notifications: { component: NotificationsScreen },
  NotificationConfig: { component: NotificationConfigScreen, isModal: true },
};
