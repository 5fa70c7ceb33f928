import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectionCard } from '@/components/clock/CorrectionCard';
import {
  EmptyState,
  IconButton,
  PeriodStepper,
  QueryContent,
  Screen,
  SectionHeader,
  TimeZoneNote,
} from '@/components/common';
import { DayList } from '@/components/timecard/DayList';
import { HoursChart } from '@/components/timecard/HoursChart';
import {
  buildShownDays,
  type ShownDay,
} from '@/components/timecard/timecardDays';
import { TimecardSummary } from '@/components/timecard/TimecardSummary';
import { useCurrentMember, useOrganization } from '@/contexts/MemberContext';
import { useQueueContents } from '@/contexts/PunchQueueContext';
import { useCorrections } from '@/hooks/useCorrections';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useTimecard } from '@/hooks/useTimecard';
import type { ScreenProps } from '@/navigation/types';
import { findPayPeriod } from '@/utils/payPeriod';

export function TimecardScreen({
  navigation,
  route: { params },
}: ScreenProps<'Timecard'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const organization = useOrganization();
  const today = useToday();
  const memberId =
    useCurrentMember().id === params?.memberId ? undefined : params?.memberId;
  const [selectedDate, setSelectedDate] = useState(params?.period);
  const period = findPayPeriod(organization, selectedDate ?? today);
  const timecardQuery = useTimecard(period.startDate, memberId);
  const { data: corrections = [] } = useCorrections(period.startDate, memberId);
  const otherMember = memberId ? timecardQuery.data?.member : undefined;
  const { entries } = useQueueContents();
  const isCurrentPeriod = period.endDate >= today;

  const addPunchAction = {
    icon: 'plus',
    label: t('clock.timecard.addPunch'),
    onPress: () =>
      navigation.navigate('CorrectionForm', {
        otherMember,
        date: isCurrentPeriod ? today : period.endDate,
      }),
  } as const;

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
        <TimecardSummary days={days} />
        {activeDays.length > 0 ? (
          <HoursChart days={days} />
        ) : (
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
    >
      <QueryContent
        query={timecardQuery}
        skeleton={{ blockHeights: [72, 112], rowCount: 3 }}
        header={
          <PeriodStepper
            title={formatter.formatDateRange(period)}
            isNextDisabled={isCurrentPeriod}
            onStep={(direction) =>
              setSelectedDate(
                findPayPeriod(organization, period.startDate, direction)
                  .startDate,
              )
            }
          />
        }
      >
        {(timecard) =>
          renderDays(
            buildShownDays(
              timecard,
              memberId ? [] : entries,
              organization.timeZone,
            ),
          )
        }
      </QueryContent>
    </Screen>
  );
}
