import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, DateField, FormField, Notice } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { findPayPeriod } from '@/utils/payPeriod';
import { PresetStepper } from './PresetStepper';
import type { SettingsValues } from './settingsValues';

const commonWeekCounts = [1, 2, 4];

export function PayPeriodFields(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { control } = useFormContext<SettingsValues>();
  const settings = useWatch({ control, name: 'settings' });

  function formatPeriod(periodIndex: number): string {
    return formatter.formatDateRange(
      findPayPeriod(settings, settings.payPeriodStart, periodIndex),
    );
  }

  return (
    <>
      <Card>
        <FormField control={control} name="settings.payPeriodDays">
          {(field) => (
            <PresetStepper
              label={t('organization.payPeriod.length')}
              min={1}
              max={31}
              formatValue={(count) => t('common.time.days', { count })}
              presets={commonWeekCounts.map((count) => ({
                value: count * 7,
                label: t('organization.payPeriod.weeks', { count }),
              }))}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Card>
        <FormField control={control} name="settings.payPeriodStart">
          {(field) => (
            <DateField
              label={t('organization.payPeriod.start')}
              hint={t('organization.payPeriod.startHint')}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Notice
        icon="calendar"
        text={t('organization.payPeriod.preview', {
          first: formatPeriod(0),
          second: formatPeriod(1),
        })}
      />
    </>
  );
}
