import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  QueryFallback,
  SectionHeader,
  TimeZoneNote,
} from '@/components/common';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import {
  upcomingWeekCount,
  useUpcomingShifts,
} from '@/hooks/resources/useMembers';
import { useNow } from '@/hooks/useNow';

const collapsedShiftCount = 3;

export function UpcomingShifts({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useUpcomingShifts(memberId);
  const shifts = (query.data?.items ?? []).filter(
    ({ end }) => Date.parse(end) > now,
  );
  const visibleShifts = isExpanded
    ? shifts
    : shifts.slice(0, collapsedShiftCount);

  return (
    <>
      <SectionHeader title={t('members.detail.upcomingShifts')} />
      <TimeZoneNote />
      {!query.data && (
        <QueryFallback
          query={query}
          skeleton={{ rowCount: collapsedShiftCount }}
        />
      )}
      {query.data && shifts.length === 0 && (
        <Notice
          tone="gray"
          icon="calendar"
          text={t('members.detail.noShifts', { weekCount: upcomingWeekCount })}
        />
      )}
      {visibleShifts.map((shift) => (
        <ShiftCard
          key={shift.id}
          accent="blue"
          shift={shift}
          onPress={() =>
            navigation.navigate('ShiftDetail', { shiftId: shift.id })
          }
        />
      ))}
      {visibleShifts.length < shifts.length && (
        <Button
          variant="link"
          label={t('members.detail.showMoreShifts', {
            weekCount: upcomingWeekCount,
          })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
