import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Notice } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import type { Bid } from '@/services/api/schema';
import { BidDetails } from './BidDetails';
import { RankedMemberRow } from './RankedMemberRow';

/** One of a shift's bids, as its approvers see it. */
export function RankedBidCard({ bid }: { bid: Bid }): ReactNode {
  const { t } = useTranslation();
  const elapsed = useFormatter().formatElapsed(bid.createdAt, useNow());
  return (
    <Card>
      <RankedMemberRow
        entry={bid}
        detail={
          <AppText variant="caption" color="secondaryText">
            {t('bids.placedAgo', { elapsed })}
          </AppText>
        }
      />
      {!bid.allowedActions.includes('reject') && (
        <Notice tone="gray" text={t('common.errors.self_decision')} />
      )}
      <BidDetails bid={bid} />
    </Card>
  );
}
