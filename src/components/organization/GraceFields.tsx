import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormField, Notice } from '@/components/common';
import { PresetStepper } from './PresetStepper';
import type { SettingsValues } from './settingsValues';

const commonMinuteCounts = [5, 10, 15];

export function GraceFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<SettingsValues>();
  return (
    <>
      <Card>
        <FormField control={control} name="settings.clockGraceMin">
          {(field) => (
            <PresetStepper
              label={t('organization.grace.label')}
              min={0}
              max={240}
              formatValue={(count) =>
                t('organization.grace.minutes', { count })
              }
              presets={commonMinuteCounts.map((minutes) => ({
                value: minutes,
                label: t('common.time.minutes', { minutes }),
              }))}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Notice text={t('organization.grace.hint')} />
    </>
  );
}
