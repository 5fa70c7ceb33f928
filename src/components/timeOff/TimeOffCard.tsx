import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  IconTile,
  MetaRow,
  Notice,
  WarningNotice,
} from '@/components/common';
import { RequestActions } from '@/components/requests/RequestActions';
import { RequestCard } from '@/components/requests/RequestCard';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useTimeOffAction } from '@/hooks/resources/useTimeOff';
import { useFormatter } from '@/hooks/useFormatter';
import { useProblemText } from '@/hooks/useProblemText';
import { usePtoType } from '@/hooks/usePtoTypes';
import type { TimeOffRequest } from '@/services/api/schema';
import { AffectedShifts } from './AffectedShifts';
import { BalanceLeftRow } from './BalanceLeftRow';
import { getPtoAppearance } from './ptoAppearance';
import { useRequestSummary } from './useRequestSummary';

interface TimeOffCardProps {
  request: TimeOffRequest;
  /** Opens the detail. With it, a decided request shows only its heading and its actions. */
  onPress?: () => void;
}

export function TimeOffCard({ request, onPress }: TimeOffCardProps): ReactNode {
  const { t } = useTranslation();
  const { describeBlockedReason } = useProblemText();
  const { name: ptoTypeName } = usePtoType(request.ptoTypeId);
  const summary = useRequestSummary(request);
  const isOwn = useCurrentMember().id === request.memberId;
  const isPending = request.status === 'pending';

  return (
    <RequestCard
      leading={
        isOwn ? (
          <IconTile {...getPtoAppearance(ptoTypeName)} />
        ) : (
          <Avatar name={request.memberName} />
        )
      }
      title={isOwn ? ptoTypeName : request.memberName}
      subtitle={isOwn ? summary : `${ptoTypeName}\n${summary}`}
      status={request.status}
      onPress={onPress}
    >
      {(isPending || !onPress) && <TimeOffDetails request={request} />}
      <WarningNotice warnings={request.warnings} />
      {request.blockedReason && (
        <Notice
          tone="red"
          text={describeBlockedReason(request.blockedReason)}
        />
      )}
      <RequestActions
        actions={request.allowedActions}
        mutation={useTimeOffAction(request.id)}
        texts={
          isPending
            ? undefined
            : {
                cancel: {
                  label: t('timeOff.card.cancelApproved'),
                  question: t('timeOff.card.cancelApprovedQuestion'),
                },
              }
        }
        consequences={{
          deny: t('timeOff.card.denyConsequence', { name: request.memberName }),
          cancel: t(
            isPending
              ? 'timeOff.card.cancelPendingConsequence'
              : 'timeOff.card.cancelApprovedConsequence',
          ),
        }}
      />
    </RequestCard>
  );
}

function TimeOffDetails({ request }: { request: TimeOffRequest }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { startTime, excludedDates, affectedShifts, othersOff } = request;
  const isPending = request.status === 'pending';

  return (
    <>
      {request.isAbsence && (
        <MetaRow icon="user-x" text={t('timeOff.card.recordedAbsence')} />
      )}
      {startTime && (
        <MetaRow
          icon="clock"
          text={t('timeOff.card.partialDay', {
            duration: formatter.formatDuration(
              Math.round(request.hoursPerDay * 60),
            ),
            time: formatter.formatTimeOfDay(startTime),
          })}
        />
      )}
      {excludedDates.length > 0 && (
        <MetaRow
          icon="calendar"
          text={t('timeOff.card.excludedDays', { count: excludedDates.length })}
        />
      )}
      {request.note !== '' && (
        <MetaRow icon="message-square" text={request.note} />
      )}
      <BalanceLeftRow
        ptoTypeId={request.ptoTypeId}
        balanceLeft={request.balanceLeft}
      />
      {othersOff && (
        <MetaRow
          icon="users"
          text={
            othersOff.length === 0
              ? t('timeOff.card.nobodyElseOff')
              : t('timeOff.card.othersOff', {
                  names: othersOff
                    .map(({ displayName }) => displayName)
                    .join(', '),
                })
          }
        />
      )}
      {isPending && affectedShifts.length === 0 && (
        <MetaRow icon="check-circle" text={t('timeOff.card.noShifts')} />
      )}
      {isPending ? (
        <AffectedShifts
          title={t('timeOff.card.opensOnApproval')}
          shifts={affectedShifts}
        />
      ) : (
        <AffectedShifts
          title={t('timeOff.card.stillOpen')}
          shifts={affectedShifts}
          onShiftPress={(shiftId) =>
            navigation.navigate('ShiftDetail', { shiftId })
          }
        />
      )}
    </>
  );
}
