import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryContent,
  Screen,
  ScrollContent,
  SectionHeader,
  TimeZoneNote,
} from '@/components/common';
import { InboxItemCard } from '@/components/requests/InboxItemCard';
import { ShiftLink, TimecardLink } from '@/components/requests/RequestLinks';
import { RequestTimeline } from '@/components/requests/RequestTimeline';
import { SwapShifts } from '@/components/swaps/SwapShifts';
import { useRequestDetail } from '@/hooks/resources/useInbox';
import type { ScreenProps } from '@/navigation/types';
import { ApiError } from '@/services/api/errors';

export function RequestDetailScreen({
  navigation,
  route: {
    params: { kind, id },
  },
}: ScreenProps<'RequestDetail'>): ReactNode {
  const { t } = useTranslation();
  const detail = useRequestDetail(kind, id);
  const title = t(`requests.detail.titles.${kind}`);
  // Everyone eligible is notified of an offer to anyone, but only its parties can read it afterwards.
  const isClosedOffer =
    kind === 'swap' &&
    detail.error instanceof ApiError &&
    detail.error.status === 404;

  if (isClosedOffer)
    return (
      <Screen title={title}>
        <ScrollContent>
          <EmptyState
            icon="user-check"
            title={t('requests.detail.closedOfferTitle')}
            message={t('requests.detail.closedOfferMessage')}
            action={{
              label: t('schedule.empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'OpenShifts' }),
            }}
          />
        </ScrollContent>
      </Screen>
    );

  return (
    <Screen title={title}>
      <QueryContent
        query={detail}
        skeleton={{ blockHeights: [220], rowCount: 2 }}
      >
        {({ item, history }) => (
          <>
            <InboxItemCard item={item} />
            {item.swap && <SwapShifts request={item.swap} />}
            {item.bid && <ShiftLink shiftId={item.bid.shiftId} />}
            {item.correction && <TimecardLink correction={item.correction} />}
            {!!history?.length && (
              <>
                <SectionHeader title={t('requests.detail.history')} />
                <RequestTimeline history={history} />
              </>
            )}
            <TimeZoneNote />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
