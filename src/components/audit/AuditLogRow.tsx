import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, SectionHeader } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import type { AuditEntry } from '@/services/api/schema';
import { addDays, type CalendarDate } from '@/utils/dates';
import { capitalize } from '@/utils/text';
import { AuditEntryRow } from './AuditEntryRow';
import type { LogRow } from './logRows';

export function AuditLogRow({ row }: { row: LogRow }): ReactNode {
  const formatter = useFormatter();
  const openRecord = useRecordLink(row.entry);
  return (
    <Column>
      {row.isFirstOfDay && <DayHeader date={row.date} />}
      <AuditEntryRow
        entry={row.entry}
        timeText={formatter.formatTime(row.entry.createdAt)}
        isFirst={row.isFirstOfDay}
        isLast={row.isLastOfDay}
        onPress={openRecord}
      />
    </Column>
  );
}

function DayHeader({ date }: { date: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const relativeNames = {
    [today]: t('common.today'),
    [addDays(today, -1)]: t('common.yesterday'),
  };
  const dayName =
    relativeNames[date] ?? formatter.formatDate(date, 'fullWeekday');
  return (
    <SectionHeader
      title={`${capitalize(dayName)}, ${formatter.formatDate(date, 'withYear')}`}
    />
  );
}

/** Returns the function that opens the entry's record, if that has a screen. */
function useRecordLink({
  recordType,
  recordId: id,
}: AuditEntry): (() => void) | undefined {
  const navigation = useNavigation();
  switch (recordType) {
    case 'shift':
      return () => navigation.navigate('ShiftHistory', { shiftId: id });
    case 'bid':
    case 'swap':
    case 'time_off':
    case 'correction':
      return () =>
        navigation.navigate('RequestDetail', { kind: recordType, id });
    case 'member':
      return () => navigation.navigate('MemberDetail', { memberId: id });
    default:
      return undefined;
  }
}
