import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { spacing, useTheme } from '@/theme';
import { getExceptionTone } from './exceptionBadges';
import type { ShownDay } from './timecardDays';

const chartHeight = 60;
const minBarHeight = 4;
const labelWidth = 20;
/** Keeps a period of short days from filling the chart. */
const minScaleMinutes = 8 * 60;

/** One bar a day. The day cards below it hold the same figures as text. */
export function HoursChart({ days }: { days: ShownDay[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const chartWidth =
    useWindowDimensions().width - 2 * (spacing.gutter + spacing.cardPadding);
  const labelStep = Math.ceil((days.length * labelWidth) / chartWidth);
  const scaleMinutes = Math.max(
    minScaleMinutes,
    ...days.map((day) => day.workedMinutes + day.timeOffMinutes),
  );

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('clock.timecard.chart')}
        style={styles.chart}
      >
        {days.map((day, index) => (
          <View key={day.date} style={styles.column}>
            <DayBar day={day} scaleMinutes={scaleMinutes} />
            {index % labelStep === 0 && (
              <AppText
                variant="caption"
                weight={day.date === today ? 'bold' : 'regular'}
                color={day.date === today ? 'link' : 'secondaryText'}
                align="center"
                maxFontSizeMultiplier={1}
                style={styles.label}
              >
                {formatter.formatDate(day.date, 'day')}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

function DayBar({
  day,
  scaleMinutes,
}: {
  day: ShownDay;
  scaleMinutes: number;
}): ReactNode {
  const { colors, tones } = useTheme();
  const hasPunches = day.pairs.length > 0;
  const hasTimeOff = day.timeOffMinutes > 0;
  const renderSegment = (
    minutes: number,
    backgroundColor: string,
  ): ReactNode => (
    <View
      style={[
        styles.segment,
        {
          backgroundColor,
          height: Math.max(
            (minutes / scaleMinutes) * chartHeight,
            minBarHeight,
          ),
        },
      ]}
    />
  );
  return (
    <View style={styles.bar}>
      {hasTimeOff && renderSegment(day.timeOffMinutes, tones.green.accent)}
      {hasPunches &&
        renderSegment(
          day.workedMinutes,
          tones[getExceptionTone(day) ?? 'blue'].accent,
        )}
      {!hasPunches && !hasTimeOff && renderSegment(0, colors.border)}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: 4 },
  bar: {
    height: chartHeight,
    width: '72%',
    maxWidth: 28,
    justifyContent: 'flex-end',
    gap: 1,
  },
  segment: { borderRadius: 4, flexShrink: 1 },
  label: { width: labelWidth },
});
