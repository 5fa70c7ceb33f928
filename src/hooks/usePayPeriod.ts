import { useState } from 'react';
import { useOrganization } from '@/contexts/MemberContext';
import type { CalendarDate, DateRange } from '@/utils/dates';
import { findPayPeriod } from '@/utils/payPeriod';
import { useFormatter } from './useFormatter';
import { useToday } from './useNow';

interface PayPeriodSelection {
  period: DateRange;
  isCurrentPeriod: boolean;
  /** The props of a `PeriodStepper` that stops at the current period. */
  stepperProps: {
    title: string;
    isNextDisabled: boolean;
    onStep: (direction: -1 | 1) => void;
  };
}

/** Holds the pay period that a screen shows. Without `initialDate` it starts `defaultOffset` periods after today's. */
export function usePayPeriod(
  initialDate: CalendarDate | undefined,
  defaultOffset = 0,
): PayPeriodSelection {
  const organization = useOrganization();
  const formatter = useFormatter();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const period = selectedDate
    ? findPayPeriod(organization, selectedDate)
    : findPayPeriod(organization, today, defaultOffset);
  const isCurrentPeriod = period.endDate >= today;
  return {
    period,
    isCurrentPeriod,
    stepperProps: {
      title: formatter.formatDateRange(period),
      isNextDisabled: isCurrentPeriod,
      onStep: (direction) =>
        setSelectedDate(
          findPayPeriod(organization, period.startDate, direction).startDate,
        ),
    },
  };
}
