import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  ConfirmButton,
  FieldRow,
  FormField,
  FormScreen,
  SelectField,
  StepperField,
  TimeField,
  toRecordOptions,
  WeekdaysField,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import {
  useDeleteStaffingRequirement,
  useSaveStaffingRequirement,
} from '@/hooks/resources/useStaffingRequirements';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import type { ScreenProps } from '@/navigation/types';
import type { StaffingRequirementInput } from '@/services/api/schema';

const newRequirement: StaffingRequirementInput = {
  unitId: '',
  positionId: '',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  startTime: '07:00',
  endTime: '07:00',
  minCount: 1,
};

export function StaffingRequirementFormScreen({
  route,
}: ScreenProps<'StaffingRequirementForm'>): ReactNode {
  const { t } = useTranslation();
  const { units, positions } = useOrganization();
  const requirement = route.params?.requirement;
  const newId = useNewRecordId();
  const saveRequirement = useSaveStaffingRequirement(requirement?.id ?? newId);
  const deleteRequirement = useDeleteStaffingRequirement(
    requirement?.id ?? newId,
  );
  const latestMutation =
    deleteRequirement.submittedAt > saveRequirement.submittedAt
      ? deleteRequirement
      : saveRequirement;
  const { control, handleSubmit, formState } =
    useForm<StaffingRequirementInput>({
      defaultValues: requirement ?? newRequirement,
    });

  return (
    <FormScreen
      title={t(
        requirement
          ? 'coverage.requirements.edit'
          : 'coverage.requirements.add',
      )}
      submitLabel={t('common.save')}
      mutation={latestMutation}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => saveRequirement.mutate(values))}
    >
      <Card>
        <FormField control={control} name="unitId" isRequired>
          {(field) => (
            <SelectField
              label={t('common.fields.unit')}
              icon="map-pin"
              options={toRecordOptions(units, [field.value])}
              {...field}
            />
          )}
        </FormField>
        <FormField control={control} name="positionId" isRequired>
          {(field) => (
            <SelectField
              label={t('common.fields.position')}
              icon="award"
              options={toRecordOptions(positions, [field.value])}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Card>
        <FormField control={control} name="minCount">
          {(field) => (
            <StepperField
              label={t('coverage.requirements.minCount')}
              min={1}
              max={200}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Card>
        <FormField control={control} name="weekdays" isRequired>
          {(field) => (
            <WeekdaysField
              label={t('coverage.requirements.weekdays')}
              {...field}
            />
          )}
        </FormField>
        <FieldRow>
          <FormField control={control} name="startTime">
            {(field) => (
              <TimeField
                label={t('coverage.requirements.startTime')}
                {...field}
              />
            )}
          </FormField>
          <FormField control={control} name="endTime">
            {(field) => (
              <TimeField
                label={t('coverage.requirements.endTime')}
                {...field}
              />
            )}
          </FormField>
        </FieldRow>
        <AppText variant="small" color="secondaryText">
          {t('coverage.requirements.timeHint')}
        </AppText>
      </Card>
      {requirement && (
        <ConfirmButton
          isDestructive
          icon="trash-2"
          label={t('coverage.requirements.remove')}
          title={t('coverage.requirements.removeTitle')}
          message={t('coverage.requirements.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={deleteRequirement.mutate}
        />
      )}
    </FormScreen>
  );
}
