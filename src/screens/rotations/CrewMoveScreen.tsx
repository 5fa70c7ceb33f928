import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormField,
  FormScreen,
  SegmentedControl,
} from '@/components/common';
import {
  CrewDestinationCard,
  type CrewMoveValues,
} from '@/components/rotations/CrewDestinationCard';
import { CrewMovePreview } from '@/components/rotations/CrewMovePreview';
import { useMoveCrewMember } from '@/hooks/resources/useCrewMemberships';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';

const actions: CrewMoveValues['action'][] = ['move', 'remove'];

export function CrewMoveScreen({ route }: ScreenProps<'CrewMove'>): ReactNode {
  const { t } = useTranslation();
  const { membership, crewName } = route.params;
  const { rotationId, unitId, positionId } = membership;
  const today = useToday();
  const minDate = membership.startDate > today ? membership.startDate : today;
  const moveMember = useMoveCrewMember(membership);
  const form = useForm<CrewMoveValues>({
    defaultValues: {
      action: 'move',
      startDate: minDate,
      destination: { rotationId, crewId: '', unitId, positionId },
    },
  });
  const { control } = form;
  const [action, startDate, destination] = useWatch({
    control,
    name: ['action', 'startDate', 'destination'],
  });
  const input = {
    startDate,
    destination: action === 'move' ? destination : undefined,
  };
  const isInputComplete = action === 'remove' || destination.crewId !== '';

  return (
    <FormScreen
      control={control}
      title={membership.memberName}
      subtitle={t('rotations.crewName', { name: crewName })}
      submitLabel={t(`rotations.move.actions.${action}.submit`)}
      mutation={moveMember}
      isDirty={form.formState.isDirty}
      onSubmit={form.handleSubmit(() => moveMember.mutate(input))}
    >
      <FormField control={control} name="action">
        {({ value, onChange }) => (
          <SegmentedControl
            options={actions.map((option) => ({
              value: option,
              label: t(`rotations.move.actions.${option}.label`),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <Card>
        <FormField control={control} name="startDate">
          {(field) => (
            <DateField
              label={t(`rotations.move.actions.${action}.startDate`)}
              minDate={minDate}
              maxDate={membership.endDate ?? undefined}
              {...field}
            />
          )}
        </FormField>
      </Card>
      {action === 'move' && <CrewDestinationCard form={form} />}
      {isInputComplete && !moveMember.isSuccess && (
        <CrewMovePreview membershipId={membership.id} input={input} />
      )}
    </FormScreen>
  );
}
