import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Avatar, IconTile, Inset, MetaRow } from '@/components/common';
import { RequestCard } from '@/components/requests/RequestCard';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useRankReasonText } from '@/hooks/useRankReasonText';
import { useUnitPositionText } from '@/hooks/useRecordName';
import type { Bid } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';
import { BidDetails } from './BidDetails';

interface BidCardProps {
  bid: Bid;
  onPress?: () => void;
}

/** A bid with its shift, for the inbox. */
export function BidCard({ bid, onPress }: BidCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatUnitPosition = useUnitPositionText();
  const describeRankReason = useRankReasonText();
  const elapsed = formatter.formatElapsed(bid.createdAt, useNow());
  const isOwn = bid.memberId === useCurrentMember().id;
  const { shift, rank, rankReason } = bid;

  return (
    <RequestCard
      leading={
        isOwn ? (
          <IconTile icon="plus-square" tone="violet" />
        ) : (
          <Avatar name={bid.memberName} />
        )
      }
      title={isOwn ? t('bids.ownBid') : bid.memberName}
      subtitle={t('bids.placedAgo', { elapsed })}
      status={
        bid.blockedReason?.code === 'shift_ended' ? 'expired' : bid.status
      }
      onPress={onPress}
    >
      <Inset>
        <AppText variant="label">
          {formatter.formatDateTimeRange(shift.start, shift.end)}
        </AppText>
        <AppText variant="small" color="gray">
          {formatUnitPosition(shift)}
        </AppText>
      </Inset>
      {rankReason && (
        <MetaRow
          icon="bar-chart-2"
          text={joinDetails(
            t(isOwn ? 'bids.ownRank' : 'bids.rank', {
              rank,
              total: bid.bidCount,
            }),
            ...describeRankReason(rankReason),
          )}
        />
      )}
      <BidDetails bid={bid} />
    </RequestCard>
  );
}
