import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Inset, Row } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { Correction } from '@/services/api/schema';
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
  const { type, originalInTime, originalOutTime, inTime, outTime } = correction;
  return (
    <Inset>
      <Column gap={8}>
        {type === 'change' && (
          <TimeSpan
            kind="before"
            start={originalInTime}
            end={originalOutTime}
          />
        )}
        {isBreak(correction) ? (
          <TimeSpan kind="break" start={outTime} end={inTime} />
        ) : (
          <TimeSpan
            kind={type}
            start={inTime ?? originalInTime}
            end={outTime ?? originalOutTime}
          />
        )}
      </Column>
    </Inset>
  );
}

interface TimeSpanProps {
  kind: Correction['type'] | 'before' | 'break';
  start: string | null;
  end: string | null;
}

function TimeSpan({ kind, start, end }: TimeSpanProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const firstTime = start ?? end;
  if (!firstTime) return null;

  const textProps =
    kind === 'before'
      ? ({ variant: 'small', color: 'gray' } as const)
      : ({ variant: 'label' } as const);
  return (
    <Column gap={2}>
      <AppText variant="caption" color="gray">
        {joinDetails(
          t(`clock.correction.spans.${kind}`),
          formatter.formatDateOf(firstTime),
        )}
      </AppText>
      {start && end ? (
        <Row isWrapping justify="space-between" gap={4}>
          <AppText {...textProps}>
            {formatter.formatTimeRange(start, end)}
          </AppText>
          <AppText {...textProps}>
            {formatter.formatDuration(countPunchMinutes(start, end))}
          </AppText>
        </Row>
      ) : (
        <AppText {...textProps}>
          {t(start ? 'clock.correction.inOnly' : 'clock.correction.outOnly', {
            time: formatter.formatTime(firstTime),
          })}
        </AppText>
      )}
    </Column>
  );
}
