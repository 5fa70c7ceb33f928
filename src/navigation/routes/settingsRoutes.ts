import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import type { RouteTable } from '../types';

export type SettingsParamList = {
  Settings: undefined;
  Notifications: undefined;
  NotificationConfig: undefined;
};

export const settingsRoutes: Partial<RouteTable<SettingsParamList>> = {
  Notifications: { component: NotificationsScreen },
};
