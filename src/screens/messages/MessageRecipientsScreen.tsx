import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  Card,
  Divider,
  Icon,
  ListRow,
  QueryList,
  Screen,
  SegmentedControl,
} from '@/components/common';
import { ReadProgress } from '@/components/messages/ReadProgress';
import {
  useMessage,
  useMessageRecipients,
} from '@/hooks/resources/useMessages';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import type { MessageRecipient } from '@/services/api/schema';

export function MessageRecipientsScreen({
  route,
}: ScreenProps<'MessageRecipients'>): ReactNode {
  const { t } = useTranslation();
  const { messageId } = route.params;
  const [hasRead, setHasRead] = useState(true);
  const message = useMessage(messageId).data;
  const query = useMessageRecipients(messageId, hasRead);
  const textGroup = hasRead ? 'read' : 'unread';

  return (
    <Screen title={t('messages.receipts.title')}>
      <QueryList
        query={query}
        items={query.data}
        getKey={(recipient) => recipient.id}
        renderItem={(recipient) => <RecipientRow recipient={recipient} />}
        gap={0}
        header={
          <>
            {message && (
              <Card>
                <AppText variant="strong">{message.subject}</AppText>
                <ReadProgress message={message} />
              </Card>
            )}
            <SegmentedControl
              options={[
                { value: true, label: t('messages.receipts.read.label') },
                { value: false, label: t('messages.receipts.unread.label') },
              ]}
              value={hasRead}
              onChange={setHasRead}
            />
          </>
        }
        empty={{
          icon: hasRead ? 'eye-off' : 'check-circle',
          tone: hasRead ? 'gray' : 'green',
          title: t(`messages.receipts.${textGroup}.empty`),
          message: t(`messages.receipts.${textGroup}.emptyHint`),
        }}
      />
    </Screen>
  );
}

function RecipientRow({
  recipient: { displayName, readAt },
}: {
  recipient: MessageRecipient;
}): ReactNode {
  const formatter = useFormatter();
  return (
    <>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={readAt && formatter.formatDateTime(readAt)}
        trailing={readAt && <Icon name="check" color="green" />}
      />
      <Divider />
    </>
  );
}
