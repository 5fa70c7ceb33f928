import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormField,
  MultiSelectField,
  SelectField,
  TextField,
  toRecordOptions,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import type { Role } from '@/services/api/schema';
import type { MemberValues } from './memberValues';

interface MemberFieldsProps {
  control: Control<MemberValues>;
  emailHint: string;
}

const roles: Role[] = ['worker', 'supervisor', 'admin'];

export function MemberFields({
  control,
  emailHint,
}: MemberFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { units, positions } = useOrganization();
  const roleOptions = roles.map((role) => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`members.roleHints.${role}`),
  }));

  return (
    <>
      <Card>
        <FormField control={control} name="displayName" isRequired>
          {(field) => (
            <TextField
              label={t('members.form.name')}
              icon="user"
              autoCapitalize="words"
              autoCorrect={false}
              maxLength={80}
              {...field}
            />
          )}
        </FormField>
        <FormField
          control={control}
          name="email"
          isRequired
          validate={(email) =>
            /\S@\S/.test(email) ? undefined : t('common.errors.invalid_email')
          }
        >
          {(field) => (
            <TextField
              label={t('members.form.email')}
              hint={emailHint}
              icon="mail"
              keyboardType="email-address"
              autoCapitalize="none"
              autoCorrect={false}
              maxLength={254}
              {...field}
            />
          )}
        </FormField>
        <FormField control={control} name="phone">
          {(field) => (
            <TextField
              isOptional
              label={t('members.form.phone')}
              icon="phone"
              keyboardType="phone-pad"
              maxLength={40}
              {...field}
              value={field.value ?? ''}
            />
          )}
        </FormField>
      </Card>
      <Card>
        <FormField control={control} name="role">
          {(field) => (
            <SelectField
              label={t('members.form.role')}
              hint={t(`members.roleHints.${field.value}`)}
              icon="shield"
              options={roleOptions}
              {...field}
            />
          )}
        </FormField>
        <FormField control={control} name="unitIds">
          {(field) => (
            <MultiSelectField
              label={t('common.fields.units')}
              icon="map-pin"
              options={toRecordOptions(units, field.value)}
              {...field}
            />
          )}
        </FormField>
        <FormField control={control} name="positionIds">
          {(field) => (
            <MultiSelectField
              label={t('members.form.positions')}
              hint={t('members.form.positionsHint')}
              icon="award"
              options={toRecordOptions(positions, field.value)}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Card>
        <FormField control={control} name="employeeNumber">
          {(field) => (
            <TextField
              isOptional
              label={t('members.form.employeeNumber')}
              hint={t('members.form.employeeNumberHint')}
              icon="hash"
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={40}
              {...field}
              value={field.value ?? ''}
            />
          )}
        </FormField>
        <FormField control={control} name="hireDate">
          {(field) => (
            <DateField
              isOptional
              label={t('members.form.hireDate')}
              hint={t('members.form.hireDateHint')}
              onClear={() => field.onChange(null)}
              {...field}
            />
          )}
        </FormField>
      </Card>
    </>
  );
}
