import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Field,
  FormField,
  TextField,
} from '@/components/common';
import type { CatalogKind, CatalogValues } from '@/hooks/resources/useCatalog';
import { catalogIcons } from './catalogs';
import { PtoUnitControl } from './PtoUnitControl';

interface CatalogFieldsProps {
  kind: CatalogKind;
  control: Control<CatalogValues>;
}

const limitFieldNames = ['minRestHours', 'maxContinuousHours'] as const;
const maxLimitHours = 168;

export function CatalogFields({
  kind,
  control,
}: CatalogFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <FormField control={control} name="name" isRequired>
          {(field) => (
            <TextField
              label={t('organization.catalog.name')}
              icon={catalogIcons[kind].icon}
              autoCapitalize="words"
              maxLength={80}
              {...field}
            />
          )}
        </FormField>
      </Card>
      {kind === 'positions' && (
        <Card>
          {limitFieldNames.map((name) => (
            <FormField
              key={name}
              control={control}
              name={name}
              validate={(hours) =>
                hours && hours > maxLimitHours
                  ? t('organization.limits.tooHigh', {
                      maxHours: maxLimitHours,
                    })
                  : undefined
              }
            >
              {({ value, onChange, ...field }) => (
                <TextField
                  label={t(`organization.limits.${name}`)}
                  placeholder={t('organization.limits.none')}
                  keyboardType="number-pad"
                  maxLength={3}
                  value={String(value ?? '')}
                  onChange={(text) =>
                    onChange(Number(text.replace(/\D/g, '')) || null)
                  }
                  {...field}
                />
              )}
            </FormField>
          ))}
          <AppText variant="small" color="secondaryText">
            {t('organization.limits.hint')}
          </AppText>
        </Card>
      )}
      {kind === 'ptoTypes' && (
        <Card>
          <Field
            label={t('organization.ptoUnits.label')}
            hint={t('organization.ptoUnits.hint')}
          >
            <FormField control={control} name="unit">
              {(field) => <PtoUnitControl {...field} />}
            </FormField>
          </Field>
        </Card>
      )}
    </>
  );
}
