import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Inset, Row } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { Correction } from '@/services/api/schema';
import { type CalendarDate, getDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { countPunchMinutes } from './wallClock';

export function isBreak({ inTime, outTime }: Correction): boolean {
  return !!inTime && !!outTime && Date.parse(outTime) < Date.parse(inTime);
}

/** The times before and after a correction, each with its hours. */
export function CorrectionTimes({
  correction,
}: {
  correction: Correction;
}): ReactNode {
  const { t } = useTranslation();
  const { type, date, originalInTime, originalOutTime, inTime, outTime } =
    correction;
  if (isBreak(correction)) {
    return (
      <Inset>
        <TimeSpan
          label={t('clock.correction.spans.break')}
          date={date}
          start={outTime}
          end={inTime}
        />
      </Inset>
    );
  }
  return (
    <Inset>
      <Column gap={8}>
        {type === 'change' && (
          <TimeSpan
            isSuperseded
            label={t('clock.correction.spans.before')}
            date={date}
            start={originalInTime}
            end={originalOutTime}
          />
        )}
        <TimeSpan
          label={t(`clock.correction.spans.${type}`)}
          date={date}
          start={inTime ?? originalInTime}
          end={outTime ?? originalOutTime}
        />
      </Column>
    </Inset>
  );
}

interface TimeSpanProps {
  label: string;
  /** The date that the card already shows. */
  date: CalendarDate;
  start: string | null;
  end: string | null;
  isSuperseded?: boolean;
}

function TimeSpan({
  label,
  date,
  start,
  end,
  isSuperseded,
}: TimeSpanProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOtherDate =
    !!start && getDate(start, formatter.options.timeZone) !== date;
  const textProps = isSuperseded
    ? ({ variant: 'small', color: 'gray' } as const)
    : ({ variant: 'strong' } as const);

  function describeTimes(): string {
    if (start && end) return formatter.formatTimeRange(start, end);
    return joinDetails(
      start &&
        t('clock.correction.inOnly', { time: formatter.formatTime(start) }),
      end && t('clock.correction.outOnly', { time: formatter.formatTime(end) }),
    );
  }

  return (
    <Column gap={0}>
      <AppText variant="caption" color="gray">
        {joinDetails(label, isOtherDate && formatter.formatDateOf(start))}
      </AppText>
      <Row isWrapping justify="space-between" gap={4}>
        <AppText {...textProps}>{describeTimes()}</AppText>
        {!!start && !!end && (
          <AppText {...textProps}>
            {formatter.formatDuration(countPunchMinutes(start, end))}
          </AppText>
        )}
      </Row>
    </Column>
  );
}
