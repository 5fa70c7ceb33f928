import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import {
  minTargetSize,
  radii,
  type Theme,
  type ToneName,
  useStyles,
  useTheme,
} from '@/theme';
import {
  addMonths,
  type CalendarDate,
  type DateRange,
  getDateRange,
  listDates,
} from '@/utils/dates';
import { capitalize, joinDetails } from '@/utils/text';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

export interface DayMark {
  /** A few characters, such as "24h". */
  label: string;
  tone: ToneName;
}

interface MonthCalendarProps {
  /** Any date in the month to show. */
  month: CalendarDate;
  onMonthChange: (month: CalendarDate) => void;
  onTitlePress?: () => void;
  selection?: DateRange | null;
  onDatePress?: (date: CalendarDate) => void;
  getMark?: (date: CalendarDate) => DayMark | undefined;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

// The library memoizes its day cells, so they read the current props from a context.
const DayContext = createContext<
  (MonthCalendarProps & { today: CalendarDate }) | null
>(null);

const libraryTheme = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { month, onMonthChange, onTitlePress } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  const today = useToday();
  const firstDate = getDateRange(month, 'month').startDate;
  const title = capitalize(formatter.formatDate(month, 'month'));
  const titleText = (
    <AppText variant="section" align="center" maxFontSizeMultiplier={1.3}>
      {title}
    </AppText>
  );

  return (
    <Column gap={8}>
      <Row justify="space-between" gap={4}>
        <IconButton
          icon="chevron-left"
          label={t('common.form.previousMonth')}
          onPress={() => onMonthChange(addMonths(firstDate, -1))}
        />
        {onTitlePress ? (
          <Touchable
            aria-label={t('common.form.chooseYear', { month: title })}
            onPress={onTitlePress}
            style={styles.title}
          >
            {titleText}
            <Icon name="chevron-down" size={16} />
          </Touchable>
        ) : (
          titleText
        )}
        <IconButton
          icon="chevron-right"
          label={t('common.form.nextMonth')}
          onPress={() => onMonthChange(addMonths(firstDate, 1))}
        />
      </Row>
      <Row gap={0} aria-hidden style={styles.grid}>
        {listDates(getDateRange(month, 'week')).map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatter.formatDate(date, 'weekday').charAt(0).toUpperCase()}
          </AppText>
        ))}
      </Row>
      <DayContext value={{ ...props, today }}>
        <Calendar
          key={firstDate}
          initialDate={firstDate}
          hideExtraDays
          customHeader={HiddenHeader}
          dayComponent={DayCell}
          theme={libraryTheme}
          style={styles.grid}
        />
      </DayContext>
    </Column>
  );
}

function HiddenHeader(): ReactNode {
  return null;
}

function DayCell({ date: day }: { date?: DateData }): ReactNode {
  const calendar = use(DayContext);
  const formatter = useFormatter();
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  if (!calendar || !day) return null;

  const date = day.dateString;
  const {
    selection,
    onDatePress,
    getMark,
    minDate = date,
    maxDate = date,
    today,
  } = calendar;
  const isOutOfBounds = date < minDate || date > maxDate;
  const isInRange =
    !!selection && selection.startDate <= date && date <= selection.endDate;
  const isEndpoint =
    date === selection?.startDate || date === selection?.endDate;
  const mark = getMark?.(date);

  return (
    <Touchable
      role="radio"
      testID={`day-${date}`}
      aria-label={joinDetails(formatter.formatDate(date, 'full'), mark?.label)}
      aria-checked={isInRange}
      disabled={isOutOfBounds || !onDatePress}
      onPress={() => onDatePress?.(date)}
      style={[
        styles.day,
        getMark && styles.markableDay,
        isOutOfBounds && styles.outOfBounds,
      ]}
    >
      <View
        style={[
          styles.number,
          date === today && styles.today,
          isInRange && styles.inRange,
          isEndpoint && styles.endpoint,
        ]}
      >
        <AppText
          variant="small"
          weight="medium"
          color={isEndpoint ? 'onSolid' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {day.day}
        </AppText>
      </View>
      {mark && (
        <View style={[styles.mark, { backgroundColor: tones[mark.tone].fill }]}>
          <AppText
            variant="caption"
            weight="semibold"
            color={mark.tone}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {mark.label}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    title: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      gap: 4,
      minHeight: minTargetSize,
    },
    grid: { marginHorizontal: -8, paddingLeft: 0, paddingRight: 0 },
    weekday: { flex: 1 },
    day: {
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: minTargetSize,
    },
    markableDay: { justifyContent: 'flex-start', gap: 1, minHeight: 54 },
    outOfBounds: { opacity: 0.35 },
    number: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.card,
    },
    today: { borderWidth: 1.5, borderColor: colors.link },
    inRange: { backgroundColor: tones.blue.fill },
    endpoint: { borderWidth: 0, backgroundColor: colors.primary },
    mark: {
      alignSelf: 'stretch',
      marginHorizontal: 1.5,
      paddingVertical: 1,
      borderRadius: 6,
    },
  });
