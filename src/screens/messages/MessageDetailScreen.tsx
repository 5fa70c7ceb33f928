import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Avatar,
  Card,
  Divider,
  ListGroup,
  ListRow,
  QueryContent,
  Screen,
  SectionHeader,
} from '@/components/common';
import { DownloadRow } from '@/components/messages/AttachmentRow';
import { SenderActions } from '@/components/messages/SenderActions';
import { useAudienceText } from '@/components/messages/useAudienceText';
import { useOpenedMessage } from '@/hooks/resources/useMessages';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import type { Message } from '@/services/api/schema';

export function MessageDetailScreen({
  route,
}: ScreenProps<'MessageDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useOpenedMessage(route.params.messageId);
  return (
    <Screen title={t('messages.detailTitle')}>
      <QueryContent
        query={query}
        skeleton={{ blockHeights: [260], rowCount: 0 }}
      >
        {(message) => <MessageContent message={message} />}
      </QueryContent>
    </Screen>
  );
}

function MessageContent({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const audienceText = useAudienceText(message);
  return (
    <>
      <Card>
        <AppText role="heading" variant="heading" selectable>
          {message.subject}
        </AppText>
        <ListRow
          isCompact
          leading={<Avatar name={message.senderName} />}
          title={message.senderName}
          subtitle={`${audienceText}\n${formatter.formatDateTime(message.sentAt, 'withYear')}`}
        />
        <Divider />
        <AppText selectable style={styles.body}>
          {message.body}
        </AppText>
      </Card>
      {message.attachments.length > 0 && (
        <SectionHeader title={t('messages.attachments.title')} />
      )}
      <ListGroup>
        {message.attachments.map((attachment) => (
          <DownloadRow key={attachment.id} attachment={attachment} />
        ))}
      </ListGroup>
      <SenderActions message={message} />
    </>
  );
}

const styles = StyleSheet.create({ body: { lineHeight: 24 } });
