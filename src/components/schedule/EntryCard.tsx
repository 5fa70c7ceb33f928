import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, DateBlock, ListRow } from '@/components/common';
import { useEventText } from '@/components/events/useEventText';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import { useOrganization } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecordName } from '@/hooks/useRecordName';
import type { Event, TimeOffDay } from '@/services/api/schema';
import { getDate } from '@/utils/dates';
import type { ScheduleEntry } from '@/utils/scheduleEntries';
import { assignmentTones, getAssignmentBadge } from './shiftBadge';

/** One of the member's shifts, days off or events. It opens its record. */
export const EntryCard = memo(function EntryCard({
  entry,
}: {
  entry: ScheduleEntry;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (entry.kind === 'event') return <EventEntryCard event={entry.event} />;
  if (entry.kind === 'timeOff') return <TimeOffEntryCard day={entry.day} />;

  const { shift } = entry;
  return (
    <ShiftCard
      shift={shift}
      accent={assignmentTones[shift.assignmentKind]}
      badge={getAssignmentBadge(shift, t)}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
});

export function EventEntryCard({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useOrganization();
  const { timeText } = useEventText(event);
  return (
    <Card accent="amber" style={styles.card}>
      <ListRow
        leading={<DateBlock date={getDate(event.start, timeZone)} />}
        title={event.title}
        subtitle={timeText}
        detail={<Badge label={t('schedule.event')} />}
        trailing={null}
        onPress={() =>
          navigation.navigate('EventDetail', { eventId: event.id })
        }
      />
    </Card>
  );
}

function TimeOffEntryCard({ day }: { day: TimeOffDay }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getRecordName = useRecordName();
  const { requestId } = day;
  return (
    <Card accent="green" style={styles.card}>
      <ListRow
        leading={<DateBlock date={day.date} />}
        title={getRecordName(day.ptoTypeId) || t('schedule.timeOff')}
        subtitle={<TimeOffHours day={day} />}
        detail={<Badge tone="green" label={t('schedule.off')} />}
        trailing={null}
        onPress={
          requestId
            ? () =>
                navigation.navigate('RequestDetail', {
                  kind: 'time_off',
                  id: requestId,
                })
            : undefined
        }
      />
    </Card>
  );
}

export function TimeOffHours({
  day: { partialStart, partialEnd },
}: {
  day: TimeOffDay;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <AppText variant="small" color="secondaryText">
      {partialStart && partialEnd
        ? formatter.formatTimeRange(partialStart, partialEnd)
        : t('schedule.allDay')}
    </AppText>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 4 } });
