import { useNavigationState } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, TopTabs } from '@/components/common';
import { InboxList } from '@/components/requests/InboxList';
import { NewRequestSheet } from '@/components/requests/NewRequestSheet';
import { useCurrentMember } from '@/contexts/MemberContext';
import { listInboxTabs } from '@/hooks/resources/useInbox';
import {
  useRequestCounts,
  useWaitingRequestCount,
} from '@/hooks/resources/useRequestCounts';
import type { TabScreenProps } from '@/navigation/types';

export function RequestsScreen({
  route,
  navigation,
}: TabScreenProps<'Requests'>): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    data: counts,
    isFetching,
    isFetchedAfterMount,
    refetch,
  } = useRequestCounts();
  const waitingCount = useWaitingRequestCount();
  const isCurrentRoute = useNavigationState(
    (state) => state.routes[state.index]?.key === route.key,
  );
  const countsByTab = {
    mine: 0,
    to_me: counts?.toMe,
    to_approve: counts?.toApprove,
  };
  const tabs = listInboxTabs(useCurrentMember().role).map((value) => ({
    value,
    label: t(`requests.inbox.tabs.${value}`),
    count: countsByTab[value],
  }));
  const selectedTab = tabs.find(
    ({ value }) => value === route.params?.tab,
  )?.value;
  const tab =
    selectedTab ?? tabs.findLast(({ count }) => count)?.value ?? 'mine';
  const hasCurrentCounts = isFetchedAfterMount && !isFetching;

  // After a cold start the counts are the stored ones, which can predate the request that the member came for.
  useEffect(() => {
    void refetch();
  }, [refetch]);

  // The automatic choice is stored, so that deciding a tab's last item does not switch to another tab.
  // Leaving through the tab bar clears it, so that the next visit opens on whatever waits then.
  useEffect(() => {
    if (!isCurrentRoute) navigation.setParams({ tab: undefined });
    else if (hasCurrentCounts) navigation.setParams({ tab });
  }, [isCurrentRoute, hasCurrentCounts, navigation, tab]);

  function describeWaitingCount(): string | undefined {
    if (waitingCount === undefined) return undefined;
    return waitingCount === 0
      ? t('requests.inbox.nothingWaiting')
      : t('requests.inbox.waiting', { count: waitingCount });
  }

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.requests')}
      subtitle={describeWaitingCount()}
      actions={
        <IconButton
          icon="plus"
          label={t('requests.newRequest.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <TopTabs
        tabs={tabs}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      <InboxList
        key={tab}
        tab={tab}
        onCreateRequest={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NewRequestSheet
          onSelect={() => {
            setIsSheetOpen(false);
            navigation.setParams({ tab: 'mine' });
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
