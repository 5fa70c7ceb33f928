import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DateField, SegmentedControl } from '@/components/common';
import {
  addDays,
  addMonths,
  type CalendarDate,
  type DateRange,
} from '@/utils/dates';

const monthCountsByLength = { quarter: 3, halfYear: 6, year: 12 } as const;
const lengths = ['quarter', 'halfYear', 'year'] as const;

function getEndDate(
  startDate: CalendarDate,
  length: (typeof lengths)[number],
): CalendarDate {
  return addDays(addMonths(startDate, monthCountsByLength[length]), -1);
}

/** Returns the range to `endDate`, or a whole year when `endDate` is not within one from `startDate`. */
export function buildGenerationRange(
  startDate: CalendarDate,
  endDate?: CalendarDate | null,
): DateRange {
  const maxDate = getEndDate(startDate, 'year');
  return {
    startDate,
    endDate:
      endDate && startDate <= endDate && endDate <= maxDate ? endDate : maxDate,
  };
}

interface GenerationDatesCardProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

export function GenerationDatesCard({
  value: { startDate, endDate },
  onChange,
}: GenerationDatesCardProps): ReactNode {
  const { t } = useTranslation();
  const changeEndDate = (date: CalendarDate): void =>
    onChange({ startDate, endDate: date });
  return (
    <Card>
      <DateField
        label={t('rotations.publish.startDate')}
        value={startDate}
        onChange={(date) => onChange(buildGenerationRange(date, endDate))}
      />
      <DateField
        label={t('rotations.publish.endDate')}
        value={endDate}
        minDate={startDate}
        maxDate={getEndDate(startDate, 'year')}
        onChange={changeEndDate}
      />
      <SegmentedControl
        options={lengths.map((length) => ({
          value: getEndDate(startDate, length),
          label: t(`rotations.publish.lengths.${length}`),
        }))}
        value={endDate}
        onChange={changeEndDate}
      />
    </Card>
  );
}
