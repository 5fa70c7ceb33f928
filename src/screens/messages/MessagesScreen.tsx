import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryList, Screen, TopTabs } from '@/components/common';
import { MessageCard } from '@/components/messages/MessageCard';
import { useCurrentMember } from '@/contexts/MemberContext';
import {
  useReceivedMessages,
  useSentMessages,
  useUnreadMessageCount,
} from '@/hooks/resources/useMessages';
import type { ScreenProps } from '@/navigation/types';

export function MessagesScreen({
  navigation,
}: ScreenProps<'Messages'>): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useCurrentMember().role === 'admin';
  const unreadCount = useUnreadMessageCount();
  const [tab, setTab] = useState<'received' | 'sent'>('received');

  return (
    <Screen
      title={t('messages.title')}
      subtitle={
        unreadCount > 0
          ? t('messages.unreadCount', { count: unreadCount })
          : undefined
      }
      footer={
        isAdmin && (
          <Button
            icon="edit"
            label={t('messages.compose.title')}
            onPress={() => navigation.navigate('ComposeMessage')}
          />
        )
      }
    >
      {isAdmin && (
        <TopTabs
          tabs={[
            { value: 'received', label: t('messages.received.title') },
            { value: 'sent', label: t('messages.sent.title') },
          ]}
          value={tab}
          onChange={setTab}
        />
      )}
      {tab === 'sent' ? <SentList /> : <ReceivedList />}
    </Screen>
  );
}

function ReceivedList(): ReactNode {
  const { t } = useTranslation();
  const query = useReceivedMessages();
  return (
    <QueryList
      query={query}
      items={query.data}
      getKey={(message) => message.id}
      renderItem={(message) => <MessageCard message={message} />}
      empty={{
        icon: 'mail',
        title: t('messages.received.empty'),
        message: t('messages.received.emptyHint'),
      }}
    />
  );
}

function SentList(): ReactNode {
  const { t } = useTranslation();
  const query = useSentMessages();
  return (
    <QueryList
      query={query}
      items={query.data}
      getKey={(message) => message.id}
      renderItem={(message) => <MessageCard isSent message={message} />}
      empty={{
        icon: 'send',
        title: t('messages.sent.empty'),
        message: t('messages.sent.emptyHint'),
      }}
    />
  );
}
