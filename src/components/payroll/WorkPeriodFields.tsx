import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormField,
  Notice,
  StepperField,
  SwitchRow,
  TimeField,
} from '@/components/common';
import { AmountField } from '@/components/timeOff/AmountField';
import { useOrganization } from '@/contexts/MemberContext';
import type { PayRuleLimits } from '@/services/api/schema';
import {
  findLegalThreshold,
  listLegalThresholds,
  parseContractMinutes,
  type PayRuleValues,
} from './payRuleValues';
import { usePayRuleText } from './usePayRuleText';

/** The work period and its threshold. An exempt rule has neither. */
export function WorkPeriodFields({
  control,
  limits,
}: {
  control: Control<PayRuleValues>;
  limits: PayRuleLimits;
}): ReactNode {
  const { t } = useTranslation();
  const { isPublicAgency } = useOrganization();
  const { describeThreshold } = usePayRuleText();
  const [kind, workPeriodDays, contractHours] = useWatch({
    control,
    name: ['kind', 'workPeriodDays', 'contractHours'],
  });
  const legal = findLegalThreshold(limits, kind, workPeriodDays);
  if (!legal.thresholdMinutes) return null;

  const dayCounts = listLegalThresholds(limits, kind).map(
    (threshold) => threshold.workPeriodDays,
  );
  const thresholdMinutes = Math.min(
    legal.thresholdMinutes,
    parseContractMinutes(contractHours) ?? Infinity,
  );
  return (
    <>
      {!isPublicAgency && (kind === 'fire' || kind === 'law_enforcement') && (
        <Notice tone="amber" text={t('payroll.form.publicAgencyOnly')} />
      )}
      <Card>
        {dayCounts.length > 1 && (
          <FormField control={control} name="workPeriodDays">
            {({ value, onChange }) => (
              <StepperField
                label={t('payroll.form.length')}
                min={Math.min(...dayCounts)}
                max={Math.max(...dayCounts)}
                formatValue={(count) => t('common.time.days', { count })}
                value={value}
                onChange={onChange}
              />
            )}
          </FormField>
        )}
        <Notice
          tone="blue"
          icon="trending-up"
          text={describeThreshold({ ...legal, thresholdMinutes })}
        />
        <AmountField
          isOptional
          control={control}
          name="contractHours"
          label={t('payroll.form.contractHours')}
          hint={t('payroll.form.contractHoursHint', {
            hours: legal.thresholdMinutes / 60,
          })}
          max={legal.thresholdMinutes / 60}
        />
        <FormField control={control} name="countsTimeOff">
          {({ value, onChange }) => (
            <SwitchRow
              isCompact
              title={t('payroll.form.countsTimeOff')}
              subtitle={t('payroll.form.countsTimeOffHint')}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      </Card>
      <Card>
        <FormField control={control} name="workPeriodStart">
          {(field) => (
            <DateField
              label={t('payroll.form.startDate')}
              hint={t('payroll.form.startDateHint', {
                days: legal.workPeriodDays,
              })}
              {...field}
            />
          )}
        </FormField>
        <FormField control={control} name="workPeriodStartTime">
          {(field) => (
            <TimeField
              label={t('payroll.form.startTime')}
              hint={t('payroll.form.startTimeHint')}
              {...field}
            />
          )}
        </FormField>
      </Card>
    </>
  );
}
