import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  type IconName,
  Notice,
  QueryList,
  SectionHeader,
  TimeZoneNote,
} from '@/components/common';
import { useInbox } from '@/hooks/resources/useInbox';
import type { InboxItem, InboxTab } from '@/services/api/schema';
import { InboxItemCard } from './InboxItemCard';

interface InboxListProps {
  tab: InboxTab;
  onCreateRequest: () => void;
}

const emptyIcons: Record<InboxTab, IconName> = {
  mine: 'send',
  to_me: 'inbox',
  to_approve: 'check-circle',
};

const getItemKey = (item: InboxItem): string => `${item.kind}:${item.id}`;

export function InboxList({ tab, onCreateRequest }: InboxListProps): ReactNode {
  const { t } = useTranslation();
  const inbox = useInbox(tab);
  const firstEarlierItem = inbox.data?.find((item) => !item.isWaiting);
  const hasOnlyEarlierItems =
    !!firstEarlierItem && firstEarlierItem === inbox.data?.[0];

  return (
    <QueryList
      query={inbox}
      items={inbox.data}
      getKey={getItemKey}
      getItemType={(item) => item.kind}
      header={
        hasOnlyEarlierItems && (
          <Notice tone="green" text={t(`requests.inbox.noneWaiting.${tab}`)} />
        )
      }
      footer={!!inbox.data?.length && <TimeZoneNote />}
      empty={{
        icon: emptyIcons[tab],
        title: t(`requests.inbox.emptyTitles.${tab}`),
        message: t(`requests.inbox.emptyMessages.${tab}`),
        action:
          tab === 'mine'
            ? {
                label: t('requests.newRequest.title'),
                onPress: onCreateRequest,
              }
            : undefined,
      }}
      renderItem={(item) => (
        <Column>
          {item === firstEarlierItem && (
            <SectionHeader title={t('requests.inbox.earlier')} />
          )}
          <InboxRow key={getItemKey(item)} item={item} />
        </Column>
      )}
    />
  );
}

const InboxRow = memo(function InboxRow({
  item,
}: {
  item: InboxItem;
}): ReactNode {
  const navigation = useNavigation();
  const { kind, id } = item;

  function openItem(): void {
    if (kind === 'bid_group') navigation.navigate('ShiftBids', { shiftId: id });
    else navigation.navigate('RequestDetail', { kind, id });
  }

  return <InboxItemCard item={item} onPress={openItem} />;
});
