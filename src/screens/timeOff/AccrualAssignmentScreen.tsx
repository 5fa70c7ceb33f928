import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Field,
  FormField,
  FormScreen,
  MultiSelectField,
  Notice,
  SegmentedControl,
  toRecordOptions,
} from '@/components/common';
import {
  audienceKinds,
  defaultAudienceValues,
  toAudience,
} from '@/components/members/audienceValues';
import { MemberPickerField } from '@/components/members/MemberPicker';
import { useOrganization } from '@/contexts/MemberContext';
import { useAssignAccrualMembers } from '@/hooks/useAccrualPolicies';
import { usePtoType } from '@/hooks/usePtoTypes';
import type { ScreenProps } from '@/navigation/types';

export function AccrualAssignmentScreen({
  route,
}: ScreenProps<'AccrualAssignment'>): ReactNode {
  const { t } = useTranslation();
  const { policy } = route.params;
  const { units } = useOrganization();
  const assignment = useAssignAccrualMembers(policy.id);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: defaultAudienceValues,
  });
  const audienceKind = useWatch({ control, name: 'audienceKind' });

  return (
    <FormScreen
      title={t('timeOff.accrual.assign')}
      subtitle={policy.name}
      submitLabel={t('timeOff.accrual.submitAssignment')}
      mutation={assignment}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => assignment.mutate(toAudience(values)))}
    >
      <Card>
        <FormField control={control} name="audienceKind">
          {({ value, onChange }) => (
            <Field
              label={t('timeOff.accrual.scope')}
              hint={value === 'all' ? t('timeOff.accrual.allHint') : undefined}
            >
              <SegmentedControl
                options={audienceKinds.map((option) => ({
                  value: option,
                  label: t(`timeOff.accrual.scopes.${option}`),
                }))}
                value={value}
                onChange={onChange}
              />
            </Field>
          )}
        </FormField>
        {audienceKind === 'units' && (
          <FormField control={control} name="unitIds" isRequired>
            {(field) => (
              <MultiSelectField
                label={t('timeOff.accrual.scopes.units')}
                icon="map-pin"
                options={toRecordOptions(units)}
                {...field}
              />
            )}
          </FormField>
        )}
        {audienceKind === 'members' && (
          <FormField control={control} name="members" isRequired>
            {(field) => (
              <MemberPickerField
                isMultiple
                label={t('timeOff.accrual.scopes.members')}
                {...field}
              />
            )}
          </FormField>
        )}
      </Card>
      <Notice
        text={t('timeOff.accrual.assignNotice', {
          type: usePtoType(policy.ptoTypeId).name,
        })}
      />
    </FormScreen>
  );
}
