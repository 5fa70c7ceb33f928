import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common';
import { useUnreadNotificationCount } from '@/hooks/resources/useNotifications';

export function NotificationsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="bell"
      label={t('notifications.title')}
      count={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
