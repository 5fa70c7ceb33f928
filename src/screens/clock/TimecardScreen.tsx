import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectionCard } from '@/components/clock/CorrectionCard';
import {
  EmptyState,
  IconButton,
  PeriodStepper,
  QueryContent,
  QueryFallback,
  Screen,
  SectionHeader,
  TimeZoneNote,
} from '@/components/common';
import { ApprovalCard } from '@/components/payroll/ApprovalCard';
import {
  ApproveButton,
  awaitsApproval,
} from '@/components/payroll/ApproveButton';
import { PayHoursCard } from '@/components/payroll/PayHoursCard';
import { PayLineList } from '@/components/payroll/PayLineList';
import { SwappedShiftList } from '@/components/payroll/SwappedShiftList';
import { DayList } from '@/components/timecard/DayList';
import { HoursChart } from '@/components/timecard/HoursChart';
import {
  buildShownDays,
  type ShownDay,
} from '@/components/timecard/timecardDays';
import { TimecardSummary } from '@/components/timecard/TimecardSummary';
import { useCurrentMember, useOrganization } from '@/contexts/MemberContext';
import { useQueueContents } from '@/contexts/PunchQueueContext';
import { useCorrections } from '@/hooks/resources/useCorrections';
import { useOvertime } from '@/hooks/resources/useOvertime';
import { useTimecard } from '@/hooks/resources/useTimecard';
import { useToday } from '@/hooks/useNow';
import { usePayPeriod } from '@/hooks/usePayPeriod';
import type { ScreenProps } from '@/navigation/types';
import type { CalendarDate } from '@/utils/dates';

export function TimecardScreen({
  navigation,
  route: { params },
}: ScreenProps<'Timecard'>): ReactNode {
  const { t } = useTranslation();
  const organization = useOrganization();
  const today = useToday();
  const memberId =
    useCurrentMember().id === params?.memberId ? undefined : params?.memberId;
  const { period, isCurrentPeriod, stepperProps } = usePayPeriod(
    params?.period,
  );
  const timecardQuery = useTimecard(period.startDate, memberId);
  const overtimeQuery = useOvertime(period.startDate, memberId);
  const overtime = overtimeQuery.data;
  const { data: corrections = [] } = useCorrections(period.startDate, memberId);
  const otherMember = memberId ? timecardQuery.data?.member : undefined;
  const { entries } = useQueueContents();

  const openCorrectionForm = (date: CalendarDate): void =>
    navigation.navigate('CorrectionForm', { otherMember, date });
  const addPunchAction = {
    icon: 'plus',
    label: t('clock.timecard.addPunch'),
    onPress: () => openCorrectionForm(isCurrentPeriod ? today : period.endDate),
  } as const;

  function openOvertimeDetail(): void {
    navigation.navigate('OvertimeDetail', {
      periodStart: period.startDate,
      memberId,
    });
  }

  function renderPayHours(): ReactNode {
    if (!overtime)
      return (
        <QueryFallback
          query={overtimeQuery}
          skeleton={{ blockHeights: [200], rowCount: 0 }}
        />
      );
    return (
      <>
        <SectionHeader title={t('payroll.hoursTitle')} />
        <PayHoursCard overtime={overtime} onOpenDetail={openOvertimeDetail} />
        {overtime.rule.hoursSource === 'schedule' && (
          <PayLineList lines={overtime.lines} />
        )}
        <SwappedShiftList shifts={overtime.swappedShifts} />
      </>
    );
  }

  function renderDays(days: ShownDay[]): ReactNode {
    const activeDays = days
      .filter(
        (day) =>
          day.pairs.length > 0 ||
          day.replacedPunches.length > 0 ||
          day.timeOffMinutes > 0,
      )
      .reverse();
    return (
      <>
        <TimecardSummary
          days={days}
          overtime={overtime}
          onOpenOvertime={openOvertimeDetail}
        />
        {overtime && (
          <ApprovalCard overtime={overtime} onAddTime={openCorrectionForm} />
        )}
        {days.some((day) => day.workedMinutes + day.timeOffMinutes > 0) && (
          <HoursChart days={days} />
        )}
        {activeDays.length === 0 && !overtime?.creditedMinutes && (
          <EmptyState
            icon="clock"
            title={t('clock.timecard.emptyTitle')}
            message={t('clock.timecard.emptyMessage')}
            action={addPunchAction}
          />
        )}
        <TimeZoneNote />
        <DayList
          days={activeDays}
          corrections={corrections}
          otherMember={otherMember}
        />
        {renderPayHours()}
        {corrections.length > 0 && (
          <SectionHeader title={t('clock.timecard.corrections')} />
        )}
        {corrections.map((correction) => (
          <CorrectionCard
            key={correction.id}
            correction={correction}
            onPress={() =>
              navigation.navigate('RequestDetail', {
                kind: 'correction',
                id: correction.id,
              })
            }
          />
        ))}
      </>
    );
  }

  return (
    <Screen
      title={t('clock.timecard.title')}
      subtitle={otherMember?.displayName}
      actions={timecardQuery.data && <IconButton {...addPunchAction} />}
      footer={
        overtime &&
        awaitsApproval(overtime) && (
          <ApproveButton
            period={period.startDate}
            memberId={overtime.member.id}
            totals={overtime}
            blockedReason={overtime.blockedReason}
          />
        )
      }
    >
      <QueryContent
        query={{
          ...timecardQuery,
          refetch: () =>
            Promise.all([timecardQuery.refetch(), overtimeQuery.refetch()]),
        }}
        skeleton={{ blockHeights: [72, 112], rowCount: 3 }}
        header={<PeriodStepper {...stepperProps} />}
      >
        {(timecard) =>
          renderDays(
            buildShownDays(
              timecard,
              memberId ? [] : entries,
              organization.timeZone,
              overtime?.lines,
            ),
          )
        }
      </QueryContent>
    </Screen>
  );
}
