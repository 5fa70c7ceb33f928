import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  Field,
  Notice,
  SegmentedControl,
  StepperField,
} from '@/components/common';
import { useElectCompTime } from '@/hooks/resources/useOvertime';
import { useFormatter } from '@/hooks/useFormatter';
import type { CompTime, Overtime } from '@/services/api/schema';

/** The largest election that the API takes. No pay period has more overtime. */
const maxElectedMinutes = 60_000;
const stepMinutes = 60;
const choices = ['none', 'part', 'all'] as const;

function toChoice(minutes: number): (typeof choices)[number] {
  if (minutes === 0) return 'none';
  return minutes === maxElectedMinutes ? 'all' : 'part';
}

interface CompTimeSheetProps {
  overtime: Overtime;
  compTime: CompTime;
  onClose: () => void;
}

export function CompTimeSheet({
  overtime,
  compTime,
  onClose,
}: CompTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const election = useElectCompTime();
  const [minutes, setMinutes] = useState(compTime.electedMinutes);
  const minutesByChoice = {
    none: 0,
    part: stepMinutes,
    all: maxElectedMinutes,
  };

  return (
    <ConfirmSheet
      title={t('payroll.compTime.title')}
      message={t('payroll.compTime.explanation', { hours: compTime.capHours })}
      confirmLabel={t('common.save')}
      mutation={election}
      onConfirm={() =>
        election.mutate(
          { period: overtime.periodStart, minutes },
          { onSuccess: onClose },
        )
      }
      onClose={onClose}
    >
      <Field
        label={t('payroll.compTime.question')}
        hint={t('payroll.compTime.periodOvertime', {
          duration: formatter.formatDuration(overtime.overtimeMinutes),
        })}
      >
        <SegmentedControl
          options={choices.map((choice) => ({
            value: choice,
            label: t(`payroll.compTime.choices.${choice}`),
          }))}
          value={toChoice(minutes)}
          onChange={(choice) => setMinutes(minutesByChoice[choice])}
        />
      </Field>
      {toChoice(minutes) === 'part' && (
        <StepperField
          label={t('payroll.compTime.limit')}
          min={stepMinutes}
          max={maxElectedMinutes}
          step={stepMinutes}
          formatValue={(value) => formatter.formatDuration(value)}
          value={minutes}
          onChange={setMinutes}
        />
      )}
      {overtime.status === 'approved' && (
        <Notice tone="amber" text={t('payroll.compTime.reapproval')} />
      )}
    </ConfirmSheet>
  );
}
