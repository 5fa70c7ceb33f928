import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BidCard } from '@/components/bids/BidCard';
import { CorrectionCard } from '@/components/clock/CorrectionCard';
import { IconTile, ListGroup, ListRow } from '@/components/common';
import { SwapCard } from '@/components/swaps/SwapCard';
import { TimeOffCard } from '@/components/timeOff/TimeOffCard';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecordName } from '@/hooks/useRecordName';
import type { BidGroup, InboxItem } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';

/** Shows an item with the card of its kind. */
export function InboxItemCard({
  item: { swap, bid, bidGroup, timeOff, correction },
  onPress,
}: {
  item: InboxItem;
  onPress?: () => void;
}): ReactNode {
  return (
    <>
      {swap && <SwapCard request={swap} onPress={onPress} />}
      {bid && <BidCard bid={bid} onPress={onPress} />}
      {bidGroup && <BidGroupCard group={bidGroup} onPress={onPress} />}
      {timeOff && <TimeOffCard request={timeOff} onPress={onPress} />}
      {correction && (
        <CorrectionCard correction={correction} onPress={onPress} />
      )}
    </>
  );
}

function BidGroupCard({
  group: { shift, bidCount },
  onPress,
}: {
  group: BidGroup;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getRecordName = useRecordName();
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="plus" tone="violet" />}
        title={t('requests.inbox.bidsToReview', { count: bidCount })}
        subtitle={joinDetails(
          getRecordName(shift.unitId),
          formatter.formatDateTime(shift.start),
        )}
        onPress={onPress}
      />
    </ListGroup>
  );
}
