import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  type DayMark,
  Divider,
  ListRow,
  MonthCalendar,
  Notice,
  Row,
} from '@/components/common';
import { useRotationCalendar } from '@/hooks/resources/useRotations';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useToday } from '@/hooks/useNow';
import { useProblemText } from '@/hooks/useProblemText';
import { NetworkError } from '@/services/api/errors';
import type { Crew, RotationCycle } from '@/services/api/schema';
import {
  type CalendarDate,
  countDaysBetween,
  getDateRange,
} from '@/utils/dates';
import { ContinuityRow } from './ContinuityRow';
import { WeeklyHoursBadge } from './CycleCard';
import { dayOffSymbol, getSymbolTone, listSymbols } from './symbols';
import { useSymbolText } from './useSymbolText';

export function CrewCalendarCard({
  cycle,
  crew,
}: {
  cycle: RotationCycle;
  crew: Crew;
}): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useProblemText();
  const getSymbolText = useSymbolText(cycle);
  const [month, setMonth] = useState(useToday());
  const {
    data: calendar,
    error,
    refetch,
  } = useRotationCalendar({
    cycle: useDebouncedValue(cycle),
    ...getDateRange(month, 'month'),
  });
  const crewCalendar = calendar?.crews.find(({ crewId }) => crewId === crew.id);

  function toMark(symbol: string): DayMark {
    return {
      label: getSymbolText(symbol).label,
      tone: getSymbolTone(cycle, symbol),
    };
  }

  function getMark(date: CalendarDate): DayMark | undefined {
    const symbol =
      calendar &&
      crewCalendar?.symbols[countDaysBetween(calendar.startDate, date)];
    return symbol && symbol !== dayOffSymbol ? toMark(symbol) : undefined;
  }

  return (
    <Card>
      <ListRow
        isCompact
        title={t('rotations.crewName', { name: crew.name })}
        detail={
          crewCalendar && (
            <WeeklyHoursBadge hoursPerWeek={crewCalendar.hoursPerWeek} />
          )
        }
      />
      {error && (
        <Notice
          tone="amber"
          text={describeError(error)}
          action={
            error instanceof NetworkError
              ? { label: t('common.retry'), onPress: refetch }
              : undefined
          }
        />
      )}
      <MonthCalendar month={month} onMonthChange={setMonth} getMark={getMark} />
      <Divider />
      <Row isWrapping>
        {listSymbols(cycle)
          .filter((symbol) => crew.pattern.includes(symbol))
          .map((symbol) => (
            <Row key={symbol} gap={8}>
              <Badge {...toMark(symbol)} />
              <AppText variant="small" color="secondaryText">
                {getSymbolText(symbol).description}
              </AppText>
            </Row>
          ))}
      </Row>
      {calendar && <ContinuityRow isContinuous={calendar.isContinuous} />}
    </Card>
  );
}
