import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  Divider,
  Row,
} from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { WorkPeriod, WorkPeriodEntry } from '@/services/api/schema';
import { capitalize } from '@/utils/text';
import { MinutesRow } from './MinutesRow';
import { WorkPeriodProgress } from './WorkPeriodProgress';

/** Every minute of a work period in the order in which it counts, with the running total. */
export function WorkPeriodCard({
  workPeriod,
}: {
  workPeriod: WorkPeriod;
}): ReactNode {
  const { t } = useTranslation();
  const { rule, carriedMinutes, timeOffMinutes, entries } = workPeriod;
  return (
    <Card>
      <WorkPeriodProgress workPeriod={workPeriod} />
      {carriedMinutes > 0 && (
        <MinutesRow
          label={t('payroll.detail.carried')}
          minutes={carriedMinutes}
        />
      )}
      {timeOffMinutes > 0 && (
        <MinutesRow
          label={t('payroll.detail.countedTimeOff')}
          minutes={timeOffMinutes}
        />
      )}
      {entries.map((entry, index) => (
        <Fragment key={index}>
          {(index > 0 || !!rule.thresholdMinutes) && <Divider />}
          <EntryRow entry={entry} />
        </Fragment>
      ))}
    </Card>
  );
}

function EntryRow({ entry }: { entry: WorkPeriodEntry }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { start, end, source, regularMinutes, overtimeMinutes, isInPayPeriod } =
    entry;
  const hasBadges =
    source !== 'punches' || overtimeMinutes > 0 || !isInPayPeriod;
  return (
    <Column gap={4}>
      <Row justify="space-between">
        <AppText variant="label">
          {capitalize(formatter.formatDateOf(start))}
        </AppText>
        <AppText variant="label">
          {formatter.formatDuration(regularMinutes + overtimeMinutes)}
        </AppText>
      </Row>
      <Row isWrapping justify="space-between" gap={4}>
        <AppText variant="small" color="secondaryText">
          {formatter.formatTimeRange(start, end)}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {t('payroll.detail.runningTotal', {
            duration: formatter.formatDuration(entry.countedMinutes),
          })}
        </AppText>
      </Row>
      {hasBadges && (
        <Row isWrapping gap={6}>
          {overtimeMinutes > 0 && (
            <Badge
              tone="amber"
              label={t('payroll.progress.overtime', {
                duration: formatter.formatDuration(overtimeMinutes),
              })}
            />
          )}
          {source !== 'punches' && (
            <Badge tone="blue" label={t(`payroll.sources.${source}`)} />
          )}
          {!isInPayPeriod && <Badge label={t('payroll.detail.otherPeriod')} />}
        </Row>
      )}
    </Column>
  );
}
