import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, MetaRow, Notice, WarningNotice } from '@/components/common';
import { RequestActions } from '@/components/requests/RequestActions';
import { RequestCard } from '@/components/requests/RequestCard';
import { useSwapAction } from '@/hooks/resources/useSwaps';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useProblemText } from '@/hooks/useProblemText';
import { useRecordName } from '@/hooks/useRecordName';
import type { SwapRequest } from '@/services/api/schema';
import { countMinutesBetween } from '@/utils/dates';
import { SwapCredits } from './SwapCredits';
import { SwapSummary } from './SwapSummary';

interface SwapCardProps {
  request: SwapRequest;
  /** Opens the detail. With it, a closed request shows only its summary. */
  onPress?: () => void;
}

const expiryNoticeMinutes = 24 * 60;

/** A swap or cover with the actions that the server allows. */
export function SwapCard({ request, onPress }: SwapCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { describeBlockedReason } = useProblemText();
  const mutation = useSwapAction(request.id);
  const { type, status, blockedReason } = request;
  const isPending =
    status === 'pending_counterpart' || status === 'pending_approval';
  const minutesToExpiry = countMinutesBetween(now, request.expiresAt);

  return (
    <RequestCard
      leading={<Avatar name={request.requesterName} />}
      title={t(`requests.swap.titles.${type}`)}
      subtitle={t(`requests.swap.lastChanges.${status}`, {
        elapsed: formatter.formatElapsed(request.updatedAt, now),
      })}
      status={status}
      onPress={onPress}
    >
      <SwapSummary request={request} />
      {isPending && !blockedReason && <NextStep request={request} />}
      {(isPending || !onPress) && <SwapCredits credits={request.credits} />}
      {isPending &&
        minutesToExpiry > 0 &&
        minutesToExpiry < expiryNoticeMinutes && (
          <MetaRow
            icon="alert-circle"
            color="amber"
            text={t('requests.swap.expiresIn', {
              duration: formatter.formatApproximateDuration(minutesToExpiry),
            })}
          />
        )}
      {blockedReason && (
        <Notice tone="red" text={describeBlockedReason(blockedReason)} />
      )}
      <WarningNotice warnings={request.warnings} />
      <RequestActions
        actions={request.allowedActions}
        mutation={mutation}
        consequences={{
          cancel: t('requests.swap.consequences.cancel'),
          deny: t('requests.swap.consequences.deny'),
          decline: t('requests.swap.consequences.decline', {
            name: request.requesterName,
          }),
        }}
      />
    </RequestCard>
  );
}

/** Tells the member who acts next what they decide on, and everyone else whom the request waits for. */
function NextStep({ request }: { request: SwapRequest }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getRecordName = useRecordName();
  const { allowedActions, requesterShift, counterpartName } = request;

  if (allowedActions.includes('approve'))
    return (
      <MetaRow
        icon="check-circle"
        text={t(`requests.swap.eligible.${request.type}`)}
      />
    );
  if (allowedActions.includes('accept'))
    return (
      <MetaRow
        icon="map-pin"
        text={t('requests.swap.offeredShift', {
          when: formatter.formatDateTimeRange(
            requesterShift.start,
            requesterShift.end,
          ),
          unitName: getRecordName(requesterShift.unitId),
          positionName: getRecordName(requesterShift.positionId),
        })}
      />
    );
  if (request.status === 'pending_approval')
    return (
      <MetaRow icon="clock" text={t('requests.swap.waitingForApprover')} />
    );
  return (
    <MetaRow
      icon="clock"
      text={
        counterpartName
          ? t('requests.swap.waitingForMember', { name: counterpartName })
          : t('requests.swap.waitingForAnyone')
      }
    />
  );
}
