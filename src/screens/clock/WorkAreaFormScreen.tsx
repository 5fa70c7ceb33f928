import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrentPositionButton } from '@/components/clock/CurrentPositionButton';
import {
  AppText,
  Card,
  ConfirmButton,
  FieldRow,
  FormField,
  FormScreen,
  TextField,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { useSaveGeofence } from '@/hooks/resources/useWorkAreas';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import type { Geofence } from '@/services/api/schema';
import type { DevicePosition } from '@/services/device/location';

const defaultRadiusM = 150;
const bounds: Record<keyof Geofence, { min: number; max: number }> = {
  lat: { min: -90, max: 90 },
  lng: { min: -180, max: 180 },
  radiusM: { min: 1, max: 100_000 },
};

export function WorkAreaFormScreen({
  route: { params },
}: ScreenProps<'WorkAreaForm'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const organization = useOrganization();
  const unit = organization.units.find(({ id }) => id === params.unitId);
  const { name, geofence } = unit ?? organization;
  const mutation = useSaveGeofence(params.unitId);
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: {
      lat: String(geofence?.lat ?? ''),
      lng: String(geofence?.lng ?? ''),
      radiusM: String(geofence?.radiusM ?? defaultRadiusM),
    },
  });

  function setCenter(position: DevicePosition): void {
    for (const field of ['lat', 'lng'] as const)
      setValue(field, position[field].toFixed(6), {
        shouldDirty: true,
        shouldValidate: true,
      });
  }

  function renderNumberField(
    fieldName: keyof Geofence,
    hint?: string,
  ): ReactNode {
    const { min, max } = bounds[fieldName];
    const rangeError = t('clock.workAreas.outOfRange', {
      min: formatter.formatNumber(min),
      max: formatter.formatNumber(max),
    });
    return (
      <FormField
        control={control}
        name={fieldName}
        isRequired
        validate={(text) =>
          Number(text) >= min && Number(text) <= max ? undefined : rangeError
        }
      >
        {(field) => (
          <TextField
            label={t(`clock.workAreas.fields.${fieldName}`)}
            hint={hint}
            // The numeric keypads of iOS have no minus sign.
            keyboardType={min < 0 ? 'numbers-and-punctuation' : 'number-pad'}
            autoCorrect={false}
            maxLength={20}
            {...field}
          />
        )}
      </FormField>
    );
  }

  return (
    <FormScreen
      title={t('clock.workAreas.formTitle')}
      subtitle={name}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit(({ lat, lng, radiusM }) =>
        mutation.mutate({
          lat: Number(lat),
          lng: Number(lng),
          radiusM: Number(radiusM),
        }),
      )}
      mutation={mutation}
      control={control}
      isDirty={formState.isDirty}
    >
      <Card>
        <AppText variant="strong">{t('clock.workAreas.center')}</AppText>
        <CurrentPositionButton onPosition={setCenter} />
        <FieldRow>
          {renderNumberField('lat')}
          {renderNumberField('lng')}
        </FieldRow>
      </Card>
      <Card>
        {renderNumberField('radiusM', t('clock.workAreas.radiusHint'))}
      </Card>
      {geofence && (
        <ConfirmButton
          isDestructive
          icon="trash-2"
          label={t('clock.workAreas.remove')}
          title={t('clock.workAreas.removeTitle')}
          message={t(
            unit
              ? 'clock.workAreas.removeUnitMessage'
              : 'clock.workAreas.removeDefaultMessage',
            { name },
          )}
          confirmLabel={t('common.remove')}
          onConfirm={() => mutation.mutate(null)}
        />
      )}
    </FormScreen>
  );
}
