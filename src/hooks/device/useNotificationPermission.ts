import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import type { NotificationPermission } from '@/services/device/notificationCenter';

interface NotificationPermissionState {
  /** Undefined until the phone's notification channels exist and it has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the phone's prompt if it can still be shown. */
  requestPermission: () => Promise<void>;
}

/** Reads the permission again on each return to the foreground, since the phone's settings can change it. */
export function useNotificationPermission(): NotificationPermissionState {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['notificationPermission'];
  const { data: permission } = useQuery({
    queryKey,
    refetchOnWindowFocus: 'always',
    async queryFn() {
      await reminders.configurePresentation({
        reminders: t('notifications.channels.reminders'),
        updates: t('notifications.channels.updates'),
      });
      return reminders.getPermission();
    },
  });

  async function requestPermission(): Promise<void> {
    if (permission !== 'requestable') return;
    queryClient.setQueryData(queryKey, await reminders.requestPermission());
  }
  return { permission, requestPermission };
}
