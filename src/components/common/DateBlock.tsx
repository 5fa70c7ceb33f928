import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { type CalendarDate, getDateRange } from '@/utils/dates';
import { AppText } from './AppText';

/** The weekday over the day number. A date outside the current month also names its month. */
export function DateBlock({ date }: { date: CalendarDate }): ReactNode {
  const formatter = useFormatter();
  const currentMonth = getDateRange(useToday(), 'month');
  return (
    <View style={styles.block}>
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={1.4}
      >
        {formatter.formatDate(date, 'weekday').toUpperCase()}
      </AppText>
      <AppText variant="heading" weight="bold" maxFontSizeMultiplier={1.4}>
        {formatter.formatDate(date, 'day')}
      </AppText>
      {(date < currentMonth.startDate || date > currentMonth.endDate) && (
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.4}
        >
          {formatter.formatDate(date, 'monthName')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { minWidth: 38, alignItems: 'center' },
});
