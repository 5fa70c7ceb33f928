import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormField, TextField } from '@/components/common';
import type { SettingsValues } from './settingsValues';
import { TimeZoneField } from './TimeZoneField';

export function GeneralFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<SettingsValues>();
  return (
    <>
      <Card>
        <FormField control={control} name="settings.name" isRequired>
          {(field) => (
            <TextField
              label={t('organization.name')}
              icon="home"
              autoCapitalize="words"
              maxLength={80}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Card>
        <FormField control={control} name="settings.timeZone">
          {(field) => <TimeZoneField {...field} />}
        </FormField>
      </Card>
    </>
  );
}
