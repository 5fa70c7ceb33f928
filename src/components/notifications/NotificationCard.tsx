import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  IconTile,
  Row,
} from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { Notification } from '@/services/api/schema';
import { categoryTiles } from './categories';

interface NotificationCardProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationCard({
  notification,
  onPress,
}: NotificationCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isUnread = notification.readAt === null;
  return (
    <Card accent={isUnread ? 'blue' : undefined} onPress={onPress}>
      <Row align="flex-start">
        <IconTile {...categoryTiles[notification.category]} />
        <Column gap={4} isFlexible>
          <Row gap={8} align="flex-start" justify="space-between">
            <AppText weight={isUnread ? 'semibold' : 'medium'}>
              {notification.title}
            </AppText>
            {isUnread && <Badge tone="blue" label={t('notifications.new')} />}
          </Row>
          <AppText variant="small" color={isUnread ? 'text' : 'secondaryText'}>
            {notification.body}
          </AppText>
          <AppText variant="caption" color="secondaryText" isTabular>
            {formatter.formatTime(notification.createdAt)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
