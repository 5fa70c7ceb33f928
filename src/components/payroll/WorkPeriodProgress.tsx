import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, ProgressBar, Row } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { WorkPeriod } from '@/services/api/schema';
import { addDays, getDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** Shows nothing under an exempt rule. */
export function WorkPeriodProgress({
  workPeriod,
}: {
  workPeriod: WorkPeriod;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { rule, countedMinutes, overtimeMinutes, upcomingMinutes } = workPeriod;
  const { thresholdMinutes, workPeriodDays } = rule;
  if (!thresholdMinutes) return null;

  const startDate = getDate(workPeriod.start, formatter.options.timeZone);
  const dates = formatter.formatDateRange({
    startDate,
    endDate: addDays(startDate, workPeriodDays - 1),
  });
  const barMinutes =
    Math.max(thresholdMinutes, countedMinutes) + overtimeMinutes;
  const describeMinutes = (
    key: 'overtime' | 'remaining' | 'upcoming',
    minutes: number,
  ): string =>
    minutes > 0
      ? t(`payroll.progress.${key}`, {
          duration: formatter.formatDuration(minutes),
        })
      : '';

  return (
    <Column gap={6}>
      <Row isWrapping justify="space-between" gap={4}>
        <AppText variant="label">
          {t(
            workPeriodDays === 7
              ? 'payroll.progress.week'
              : 'payroll.progress.workPeriod',
            { dates },
          )}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {t('payroll.progress.counted', {
            counted: formatter.formatDuration(countedMinutes),
            threshold: formatter.formatDuration(thresholdMinutes),
          })}
        </AppText>
      </Row>
      <ProgressBar
        segments={[
          { fraction: countedMinutes / barMinutes, tone: 'blue' },
          { fraction: overtimeMinutes / barMinutes, tone: 'amber' },
        ]}
      />
      <AppText
        variant="caption"
        color={overtimeMinutes > 0 ? 'amber' : 'secondaryText'}
      >
        {joinDetails(
          describeMinutes('overtime', overtimeMinutes),
          describeMinutes('remaining', thresholdMinutes - countedMinutes),
          describeMinutes('upcoming', upcomingMinutes),
        )}
      </AppText>
    </Column>
  );
}
