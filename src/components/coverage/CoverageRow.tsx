import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Column,
  Icon,
  Row,
  Touchable,
} from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import type { Unit, UnitCoverage } from '@/services/api/schema';
import { minTargetSize, type ToneName, useTheme } from '@/theme';
import type { CalendarDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export const coverageTones = {
  staffed: 'green',
  posted: 'violet',
  short: 'red',
} satisfies Record<string, ToneName>;

function getCoverageState({ gaps }: UnitCoverage): keyof typeof coverageTones {
  if (gaps.length === 0) return 'staffed';
  return gaps.every((gap) => gap.openShiftIds.length >= gap.missingCount)
    ? 'posted'
    : 'short';
}

/** The column headings of the grid. */
export function CoverageDates({ dates }: { dates: CalendarDate[] }): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  return (
    <Row gap={0} aria-hidden style={styles.dates}>
      {dates.map((date) => (
        <Column key={date} gap={0} align="center" isFlexible>
          <AppText
            variant="caption"
            color={date === today ? 'link' : 'secondaryText'}
            maxFontSizeMultiplier={1.2}
          >
            {formatter.formatDate(date, 'weekday')}
          </AppText>
          <AppText
            variant="strong"
            color={date === today ? 'link' : 'text'}
            maxFontSizeMultiplier={1.2}
          >
            {formatter.formatDate(date, 'day')}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

interface CoverageRowProps {
  unit: Unit;
  dates: CalendarDate[];
  coverages: UnitCoverage[];
  onDatePress: (date: CalendarDate) => void;
}

export function CoverageRow({
  unit,
  dates,
  coverages,
  onDatePress,
}: CoverageRowProps): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText variant="strong" style={styles.name}>
        {unit.name}
      </AppText>
      <Row gap={0}>
        {dates.map((date) => (
          <CoverageCell
            key={date}
            unitName={unit.name}
            coverage={coverages.find(
              (coverage) =>
                coverage.unitId === unit.id && coverage.date === date,
            )}
            onPress={() => onDatePress(date)}
          />
        ))}
      </Row>
    </Card>
  );
}

function CoverageCell({
  unitName,
  coverage,
  onPress,
}: {
  unitName: string;
  coverage?: UnitCoverage;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const formatter = useFormatter();
  if (!coverage) {
    return (
      <Column isFlexible align="center">
        <Icon name="minus" size={16} />
      </Column>
    );
  }

  const state = getCoverageState(coverage);
  const tone = coverageTones[state];
  const { date, missingCount } = coverage;
  const label = joinDetails(
    unitName,
    formatter.formatDate(date),
    t(`coverage.states.${state}`),
    missingCount > 0 && t('coverage.needsPeople', { count: missingCount }),
  );
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.cell, { backgroundColor: tones[tone].fill }]}>
        {state === 'staffed' && <Icon name="check" size={18} color={tone} />}
        {state !== 'staffed' && (
          <>
            <Icon
              name={state === 'posted' ? 'plus-square' : 'alert-triangle'}
              size={12}
              color={tone}
            />
            <AppText variant="label" color={tone} maxFontSizeMultiplier={1.2}>
              −{missingCount}
            </AppText>
          </>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dates: { paddingHorizontal: 9 },
  card: { gap: 8, paddingHorizontal: 8, paddingTop: 12, paddingBottom: 10 },
  name: { paddingHorizontal: 6 },
  target: { flex: 1 },
  cell: {
    minHeight: minTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 2,
    borderRadius: 10,
  },
});
