import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  CalendarSheet,
  Chip,
  ChipRow,
  FilterChip,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { spacing } from '@/theme';
import { type CalendarDate, getDateRange } from '@/utils/dates';
import type { ScheduleFilter } from '@/utils/organizationRows';
import { capitalize } from '@/utils/text';
import { WeekStrip } from './WeekStrip';

export interface DayControlsProps {
  date: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
  filter: ScheduleFilter;
  onFilterChange: (filter: ScheduleFilter) => void;
}

/** The week strip, the month jump and the filters above the organization's day. */
export function DayControls({
  date,
  onDateChange,
  filter,
  onFilterChange,
}: DayControlsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { units, positions } = useOrganization();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function jumpToDate(nextDate: CalendarDate): void {
    setIsCalendarOpen(false);
    onDateChange(nextDate);
  }

  return (
    <>
      <WeekStrip
        key={getDateRange(date, 'week').startDate}
        selectedDate={date}
        onSelect={onDateChange}
      />
      <View style={styles.chips}>
        <ChipRow>
          <Chip
            role="button"
            label={capitalize(formatter.formatDate(date, 'shortMonth'))}
            onPress={() => setIsCalendarOpen(true)}
          />
          <FilterChip
            label={t('common.fields.unit')}
            allLabel={t('common.fields.allUnits')}
            records={units}
            value={filter.unitId}
            onChange={(unitId) => onFilterChange({ ...filter, unitId })}
          />
          <FilterChip
            label={t('common.fields.position')}
            allLabel={t('common.fields.allPositions')}
            records={positions}
            value={filter.positionId}
            onChange={(positionId) => onFilterChange({ ...filter, positionId })}
          />
        </ChipRow>
      </View>
      {isCalendarOpen && (
        <CalendarSheet
          title={t('schedule.organization.goToDate')}
          selection={{ startDate: date, endDate: date }}
          onDatePress={jumpToDate}
          onClose={() => setIsCalendarOpen(false)}
          footer={
            <Button
              variant="secondary"
              label={t('common.today')}
              onPress={() => jumpToDate(today)}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    paddingHorizontal: spacing.gutter,
    paddingTop: 12,
    paddingBottom: 8,
  },
});
