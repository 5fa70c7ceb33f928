import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  DateBlock,
  ListGroup,
  ListRow,
  MonthCalendar,
  QueryContent,
  Row,
  TimeZoneNote,
} from '@/components/common';
import { useMonthSchedule } from '@/hooks/resources/useSchedule';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { type CalendarDate, getDateRange } from '@/utils/dates';
import { containsDate, listEntries, listShifts } from '@/utils/scheduleEntries';
import { EntryCard } from './EntryCard';
import { ShiftTotals } from './ShiftTotals';
import { useDayMarks } from './useDayMarks';

export function MonthView({
  viewSwitch,
}: {
  viewSwitch: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const [selectedDate = today, setSelectedDate] = useState<CalendarDate>();
  const month = getDateRange(selectedDate, 'month');
  const schedule = useMonthSchedule(month);
  const entries = listEntries(
    schedule.data ? [schedule.data] : [],
    formatter.options.timeZone,
  );
  const selectedEntries = entries.filter((entry) =>
    containsDate(entry, selectedDate),
  );
  const getMark = useDayMarks(schedule.data);

  const header = (
    <>
      <Row gap={8}>
        <Column isFlexible>
          {schedule.data && (
            <ShiftTotals
              shifts={listShifts(
                entries.filter(({ startDate }) => startDate >= month.startDate),
              )}
            />
          )}
        </Column>
        {viewSwitch}
      </Row>
      <Card>
        <MonthCalendar
          month={selectedDate}
          onMonthChange={(firstDate) =>
            setSelectedDate(
              firstDate === getDateRange(today, 'month').startDate
                ? undefined
                : firstDate,
            )
          }
          selection={{ startDate: selectedDate, endDate: selectedDate }}
          onDatePress={setSelectedDate}
          getMark={getMark}
        />
      </Card>
    </>
  );

  return (
    <QueryContent query={schedule} header={header} skeleton={{ rowCount: 1 }}>
      {() => (
        <>
          {selectedEntries.map((entry) => (
            <EntryCard key={entry.key} entry={entry} />
          ))}
          {selectedEntries.length === 0 && (
            <ListGroup>
              <ListRow
                leading={<DateBlock date={selectedDate} />}
                title={t('schedule.empty.title')}
                subtitle={t('schedule.month.nothingStarts')}
              />
            </ListGroup>
          )}
          <TimeZoneNote />
          {selectedDate >= today && listShifts(selectedEntries).length > 0 && (
            <Button
              variant="link"
              icon="sun"
              label={t('schedule.month.requestTimeOff')}
              onPress={() =>
                navigation.navigate('TimeOffForm', { date: selectedDate })
              }
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
