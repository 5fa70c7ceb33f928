import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListGroup,
  ListRow,
  QueryContent,
  Screen,
  SectionHeader,
  TimeZoneNote,
} from '@/components/common';
import { InboxItemCard } from '@/components/requests/InboxItemCard';
import { RequestTimeline } from '@/components/requests/RequestTimeline';
import { SwapShifts } from '@/components/swaps/SwapShifts';
import { useRequestDetail } from '@/hooks/resources/useInbox';
import type { ScreenProps } from '@/navigation/types';

export function RequestDetailScreen({
  route: {
    params: { kind, id },
  },
}: ScreenProps<'RequestDetail'>): ReactNode {
  const { t } = useTranslation();
  const detail = useRequestDetail(kind, id);
  return (
    <Screen title={t(`requests.detail.titles.${kind}`)}>
      <QueryContent
        query={detail}
        skeleton={{ blockHeights: [220], rowCount: 2 }}
      >
        {({ item, history }) => (
          <>
            <InboxItemCard item={item} />
            {item.swap && <SwapShifts request={item.swap} />}
            {item.bid && <ShiftLink shiftId={item.bid.shiftId} />}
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

function ShiftLink({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="calendar" />}
        title={t('requests.detail.viewShift')}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId })}
      />
    </ListGroup>
  );
}
