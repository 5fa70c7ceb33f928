import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  FormField,
  Notice,
  TimeZoneNote,
} from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import type { ClockedInState } from './clockState';
import { DateTimeFields } from './DateTimeFields';
import {
  countPunchMinutes,
  resolveWallClockTime,
  toWallClockTime,
  type WallClockTime,
} from './wallClock';

interface ReportOutSheetProps {
  state: ClockedInState;
  onReport: (outTime: string) => void;
  onClose: () => void;
}

/** "I left earlier": asks for the time of a forgotten clock-out. */
export function ReportOutSheet({
  state: { inTime, block },
  onReport,
  onClose,
}: ReportOutSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = formatter.options;
  const now = useNow();
  const { control, handleSubmit } = useForm({
    // The proposed time follows the block's end, which a refetch can change while the sheet is open.
    values: { out: toWallClockTime(block?.end ?? inTime, timeZone) },
    resetOptions: { keepDirtyValues: true },
  });
  const outTime = resolveWallClockTime(
    useWatch({ control, name: 'out' }),
    timeZone,
  );
  const workedMinutes = countPunchMinutes(inTime, outTime);

  function validateOut(value: WallClockTime): string | undefined {
    const time = resolveWallClockTime(value, timeZone);
    if (countPunchMinutes(inTime, time) <= 0)
      return t('clock.fields.notAfterIn');
    return Date.parse(time) > now
      ? t('clock.errors.correction_in_future')
      : undefined;
  }

  return (
    <ConfirmSheet
      title={t('clock.report.title')}
      message={t('clock.report.message', {
        time: formatter.formatDateTime(inTime),
      })}
      confirmLabel={t('clock.report.confirm')}
      onConfirm={handleSubmit(() => onReport(outTime))}
      onClose={onClose}
    >
      <FormField control={control} name="out" validate={validateOut}>
        {(field) => <DateTimeFields name="out" {...field} />}
      </FormField>
      <TimeZoneNote />
      {workedMinutes > 0 && (
        <Notice
          icon="clock"
          text={t('clock.fields.worked', {
            duration: formatter.formatDuration(workedMinutes),
          })}
        />
      )}
    </ConfirmSheet>
  );
}
