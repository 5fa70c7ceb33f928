import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  Card,
  Column,
  IconTile,
  MetaRow,
  Row,
} from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import type { Message } from '@/services/api/schema';
import { radii, type Theme, useStyles } from '@/theme';
import { type CalendarDate, getDate } from '@/utils/dates';
import type { Formatter } from '@/utils/formatter';
import { ReadProgress } from './ReadProgress';
import { useAudienceText } from './useAudienceText';

interface MessageCardProps {
  message: Message;
  /** Shows the audience and the read count in place of the sender and the unread dot. */
  isSent?: boolean;
}

/** Fills the two visible lines, and keeps a screen reader from reading a whole message in the list. */
const previewLength = 160;

function formatSentAt(
  formatter: Formatter,
  sentAt: string,
  today: CalendarDate,
): string {
  const date = getDate(sentAt, formatter.options.timeZone);
  if (date === today) return formatter.formatTime(sentAt);
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatter.formatDate(date, isCurrentYear ? 'monthDay' : 'withYear');
}

export function MessageCard({ message, isSent }: MessageCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const audienceText = useAudienceText(message);
  const sentAtText = formatSentAt(useFormatter(), message.sentAt, useToday());
  const isUnread = !isSent && message.allowedActions.includes('mark_read');

  return (
    <Card
      accent={isUnread ? 'blue' : undefined}
      onPress={() =>
        navigation.navigate('MessageDetail', { messageId: message.id })
      }
    >
      <Row align="flex-start">
        {isSent ? (
          <IconTile icon="send" />
        ) : (
          <Avatar name={message.senderName} />
        )}
        <Column gap={4} isFlexible>
          <Row gap={8}>
            <AppText
              variant="small"
              weight="medium"
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.correspondent}
            >
              {isSent ? audienceText : message.senderName}
            </AppText>
            <AppText
              variant="caption"
              color={isUnread ? 'link' : 'secondaryText'}
              maxFontSizeMultiplier={1.4}
            >
              {sentAtText}
            </AppText>
            {isUnread && (
              <View
                role="img"
                aria-label={t('messages.unread')}
                style={styles.unreadDot}
              />
            )}
          </Row>
          <AppText weight={isUnread ? 'bold' : 'medium'} numberOfLines={2}>
            {message.subject}
          </AppText>
          <AppText variant="small" color="secondaryText" numberOfLines={2}>
            {message.body.slice(0, previewLength).replace(/\s+/g, ' ')}
          </AppText>
          {message.attachments.length > 0 && (
            <MetaRow
              icon="paperclip"
              text={t('messages.attachments.count', {
                count: message.attachments.length,
              })}
            />
          )}
        </Column>
      </Row>
      {isSent && <ReadProgress message={message} />}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    correspondent: { flex: 1 },
    unreadDot: {
      width: 10,
      height: 10,
      borderRadius: radii.pill,
      backgroundColor: colors.link,
    },
  });
