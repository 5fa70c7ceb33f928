import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  QueryList,
  Screen,
  SectionHeader,
} from '@/components/common';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import { NotificationSetupNotice } from '@/components/notifications/NotificationSetupNotice';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useNotificationSetupStep } from '@/hooks/device/useNotificationSetupStep';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  useUnreadNotificationCount,
} from '@/hooks/resources/useNotifications';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { buildNotificationAction } from '@/navigation/notificationLinks';
import type { ScreenProps } from '@/navigation/types';
import type { Notification } from '@/services/api/schema';
import { addDays, type CalendarDate, getDate } from '@/utils/dates';
import { capitalize } from '@/utils/text';

type ListItem = CalendarDate | Notification;

function insertDateHeaders(
  notifications: Notification[],
  timeZone: string,
): ListItem[] {
  const items: ListItem[] = [];
  let previousDate: CalendarDate | undefined;
  for (const notification of notifications) {
    const date = getDate(notification.createdAt, timeZone);
    if (date !== previousDate) items.push(date);
    items.push(notification);
    previousDate = date;
  }
  return items;
}

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isOnline = useIsOnline();
  const setupStep = useNotificationSetupStep();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();

  function openNotification(notification: Notification): void {
    if (notification.readAt === null && isOnline)
      markRead.mutate(notification.id);
    navigation.dispatch(buildNotificationAction(notification));
  }

  function formatDateHeader(date: CalendarDate): string {
    if (date === today) return t('common.today');
    if (date === addDays(today, -1)) return t('common.yesterday');
    return capitalize(formatter.formatDate(date, 'long'));
  }

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={
        unreadCount > 0
          ? t('notifications.unreadCount', { count: unreadCount })
          : undefined
      }
      actions={
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        unreadCount > 0 && (
          <Button
            variant="secondary"
            icon="check"
            label={t('notifications.markAllRead')}
            isLoading={markAllRead.isPending}
            onPress={markAllRead.mutate}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={
          query.data &&
          insertDateHeaders(query.data, formatter.options.timeZone)
        }
        getKey={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={(item) =>
          typeof item === 'string' ? (
            <SectionHeader title={formatDateHeader(item)} />
          ) : (
            <NotificationCard
              notification={item}
              onPress={() => openNotification(item)}
            />
          )
        }
        header={setupStep && <NotificationSetupNotice />}
        empty={{
          icon: 'bell',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
          action: {
            label: t('notifications.emptyAction'),
            onPress: () => navigation.navigate('Settings'),
          },
        }}
      />
    </Screen>
  );
}
