import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, MetaRow, Row } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import type { Shift } from '@/services/api/schema';
import { countMinutesBetween } from '@/utils/dates';

const countdownMinutes = 24 * 60;

function describeBidCount(
  t: TFunction,
  { bidCount = 0, myBid }: Shift,
): string {
  if (bidCount === 0) return t('bids.noBids');
  if (myBid?.status !== 'pending')
    return t('bids.bidCount', { count: bidCount });
  return bidCount === 1
    ? t('bids.onlyOwnBid')
    : t('bids.ownAndOtherBids', { count: bidCount - 1 });
}

/** An open shift's bid count and closing time. */
export function BiddingSummary({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row isWrapping justify="space-between" gap={8}>
      <MetaRow icon="users" text={describeBidCount(t, shift)} />
      <ClosingTime shift={shift} />
    </Row>
  );
}

function ClosingTime({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const remainingMinutes = countMinutesBetween(
    useNow(),
    shift.bidCloseAt ?? shift.end,
  );

  if (remainingMinutes <= 0)
    return <Badge icon="lock" label={t('bids.closed')} />;
  if (shift.bidCloseAt && remainingMinutes < countdownMinutes) {
    const duration = formatter.formatApproximateDuration(remainingMinutes);
    return (
      <Badge
        tone="amber"
        icon="clock"
        label={t('bids.closesIn', { duration })}
      />
    );
  }
  return (
    <AppText variant="small" color="secondaryText">
      {shift.bidCloseAt
        ? t('bids.closesAt', {
            time: formatter.formatDateTime(shift.bidCloseAt, 'monthDay'),
          })
        : t('bids.openUntilFilled')}
    </AppText>
  );
}
