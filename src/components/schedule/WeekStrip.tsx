import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Touchable } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { minTargetSize, radii, spacing, type Theme, useStyles } from '@/theme';
import {
  addDays,
  type CalendarDate,
  getDateRange,
  listDates,
} from '@/utils/dates';
import { capitalize } from '@/utils/text';

interface WeekStripProps {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

const weekCountEachWay = 26;
const weekOffsets = Array.from(
  { length: 2 * weekCountEachWay + 1 },
  (_, index) => index - weekCountEachWay,
);

/** Swipes week by week, from the week of the `selectedDate` that it is mounted with. */
export function WeekStrip({
  selectedDate,
  onSelect,
}: WeekStripProps): ReactNode {
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const [initialDate] = useState(selectedDate);
  const paddingHorizontal = Math.min(
    spacing.gutter,
    (width - 7 * minTargetSize) / 2,
  );

  return (
    <FlatList
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={weekOffsets}
      keyExtractor={String}
      initialScrollIndex={weekCountEachWay}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({
        index,
        length: width,
        offset: index * width,
      })}
      style={styles.strip}
      renderItem={({ item: weekOffset }) => (
        <View style={[styles.week, { width, paddingHorizontal }]}>
          {listDates(
            getDateRange(addDays(initialDate, 7 * weekOffset), 'week'),
          ).map((date) => (
            <DayButton
              key={date}
              date={date}
              isSelected={date === selectedDate}
              onPress={() => onSelect(date)}
            />
          ))}
        </View>
      )}
    />
  );
}

function DayButton({
  date,
  isSelected,
  onPress,
}: {
  date: CalendarDate;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  const isToday = useToday() === date;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatter.formatDate(date, 'full')}
      onPress={onPress}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant="caption"
        color={isSelected ? 'onSolid' : 'secondaryText'}
        maxFontSizeMultiplier={1.3}
      >
        {capitalize(formatter.formatDate(date, 'weekday'))}
      </AppText>
      <AppText
        variant="strong"
        color={isSelected ? 'onSolid' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {formatter.formatDate(date, 'day')}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    week: { flexDirection: 'row', paddingTop: 4 },
    day: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: 6,
      borderWidth: 1.5,
      borderColor: 'transparent',
      borderRadius: radii.control,
    },
    today: { borderColor: colors.link },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
