import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormField,
  FormScreen,
  Notice,
  SectionHeader,
  StepperField,
  TextField,
  TimeZoneNote,
} from '@/components/common';
import { CrewEditor } from '@/components/rotations/CrewEditor';
import {
  getCycleDays,
  maxCycleDays,
  resizeCycle,
} from '@/components/rotations/cycleEdits';
import { ShiftTypesCard } from '@/components/rotations/ShiftTypesCard';
import { useSaveRotation } from '@/hooks/resources/useRotations';
import type { ScreenProps } from '@/navigation/types';
import type { RotationCycle, RotationInput } from '@/services/api/schema';

export function RotationFormScreen({
  navigation,
  route,
}: ScreenProps<'RotationForm'>): ReactNode {
  const { t } = useTranslation();
  const { rotation, isPublished } = route.params;
  const saveRotation = useSaveRotation(rotation.id);
  const { control, handleSubmit, formState } = useForm<RotationInput>({
    defaultValues: { name: rotation.name, cycle: rotation.cycle },
  });

  function openCreatedRotation(): void {
    navigation.popTo('Rotations');
    if (saveRotation.data)
      navigation.navigate('RotationDetail', {
        rotationId: saveRotation.data.id,
      });
  }

  function validateCrewNames({ crews }: RotationCycle): string | undefined {
    return crews.some(({ name }) => name.trim() === '')
      ? t('rotations.form.crewNameRequired')
      : undefined;
  }

  return (
    <FormScreen
      control={control}
      title={t(rotation.id ? 'rotations.edit' : 'rotations.new')}
      submitLabel={t(rotation.id ? 'common.save' : 'rotations.form.create')}
      mutation={saveRotation}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => saveRotation.mutate(values))}
      onSaved={rotation.id ? undefined : openCreatedRotation}
    >
      {isPublished && <Notice text={t('rotations.form.publishedNotice')} />}
      <Card>
        <FormField control={control} name="name" isRequired>
          {(field) => (
            <TextField
              label={t('common.fields.name')}
              maxLength={80}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <FormField control={control} name="cycle" validate={validateCrewNames}>
        {({ value: cycle, onChange, error }) => (
          <>
            <Card>
              <DateField
                label={t('rotations.form.anchorDate')}
                hint={t('rotations.form.anchorDateHint')}
                value={cycle.anchorDate}
                onChange={(anchorDate) => onChange({ ...cycle, anchorDate })}
              />
              <StepperField
                label={t('rotations.form.cycleDays')}
                min={1}
                max={maxCycleDays}
                value={getCycleDays(cycle)}
                formatValue={(count) => t('common.time.days', { count })}
                onChange={(cycleDays) =>
                  onChange(resizeCycle(cycle, cycleDays))
                }
              />
            </Card>
            <SectionHeader title={t('rotations.form.shiftTypes')} />
            <ShiftTypesCard cycle={cycle} onChange={onChange} />
            <TimeZoneNote />
            <CrewEditor cycle={cycle} onChange={onChange} nameError={error} />
          </>
        )}
      </FormField>
    </FormScreen>
  );
}
