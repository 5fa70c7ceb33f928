import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FieldRow,
  FormField,
  QueryFallback,
  SelectField,
  toRecordOptions,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { useRotations } from '@/hooks/resources/useRotations';
import type { CrewDestination } from '@/services/api/schema';
import type { CalendarDate } from '@/utils/dates';
import { toCrewOptions } from './crewOptions';

export interface CrewMoveValues {
  action: 'move' | 'remove';
  startDate: CalendarDate;
  destination: CrewDestination;
}

export function CrewDestinationCard({
  form: { control, setValue },
}: {
  form: UseFormReturn<CrewMoveValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { units, positions } = useOrganization();
  const query = useRotations();
  const rotationId = useWatch({ control, name: 'destination.rotationId' });
  if (!query.data)
    return <QueryFallback query={query} skeleton={{ rowCount: 2 }} />;

  const rotationOptions = toRecordOptions(query.data, [rotationId]);
  const crews =
    query.data.find(({ id }) => id === rotationId)?.cycle.crews ?? [];
  return (
    <Card>
      <FormField control={control} name="destination.rotationId">
        {({ value, onChange }) => (
          <SelectField
            label={t('rotations.rotation')}
            icon="refresh-cw"
            options={rotationOptions}
            value={value}
            onChange={(id) => {
              onChange(id);
              setValue('destination.crewId', '');
            }}
          />
        )}
      </FormField>
      <FormField control={control} name="destination.crewId" isRequired>
        {(field) => (
          <SelectField
            label={t('rotations.move.crew')}
            icon="users"
            options={toCrewOptions(crews, t)}
            {...field}
          />
        )}
      </FormField>
      <FieldRow>
        <FormField control={control} name="destination.unitId">
          {(field) => (
            <SelectField
              label={t('common.fields.unit')}
              options={toRecordOptions(units, [field.value])}
              {...field}
            />
          )}
        </FormField>
        <FormField control={control} name="destination.positionId">
          {(field) => (
            <SelectField
              label={t('common.fields.position')}
              options={toRecordOptions(positions, [field.value])}
              {...field}
            />
          )}
        </FormField>
      </FieldRow>
    </Card>
  );
}
