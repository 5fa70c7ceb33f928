import { type ReactNode, useState } from 'react';
import { useToday } from '@/hooks/useNow';
import { addMonths, type CalendarDate, type DateRange } from '@/utils/dates';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { type DayMark, MonthCalendar } from '../MonthCalendar';
import { Sheet } from '../Sheet';

export interface CalendarOptions {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  getMark?: (date: CalendarDate) => DayMark | undefined;
}

interface CalendarSheetProps extends CalendarOptions {
  title: string;
  selection: DateRange | null;
  onDatePress: (date: CalendarDate) => void;
  onClose: () => void;
  footer?: ReactNode;
}

const pastYearCount = 50;
const futureYearCount = 3;

function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

function clampDate(
  date: CalendarDate,
  { minDate = date, maxDate = date }: CalendarOptions,
): CalendarDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

export function CalendarSheet({
  title,
  onClose,
  footer,
  ...calendar
}: CalendarSheetProps): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(
    clampDate(calendar.selection?.startDate ?? today, calendar),
  );
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const firstYear = calendar.minDate
    ? getYear(calendar.minDate)
    : getYear(today) - pastYearCount;
  const lastYear = calendar.maxDate
    ? getYear(calendar.maxDate)
    : getYear(today) + futureYearCount;
  const years = Array.from(
    { length: lastYear - firstYear + 1 },
    (_, index) => lastYear - index,
  );

  function showYear(year: number): void {
    setMonth(addMonths(month, (year - getYear(month)) * 12));
    setIsChoosingYear(false);
  }

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {isChoosingYear ? (
        <Row isWrapping gap={8} justify="center">
          {years.map((year) => (
            <Chip
              key={year}
              label={String(year)}
              isSelected={year === getYear(month)}
              onPress={() => showYear(year)}
            />
          ))}
        </Row>
      ) : (
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          onTitlePress={() => setIsChoosingYear(true)}
          {...calendar}
        />
      )}
    </Sheet>
  );
}
