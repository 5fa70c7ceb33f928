import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  FormField,
  MultiSelectField,
  SelectField,
  toRecordOptions,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import type { MutationResult } from '@/hooks/useApiMutation';
import type {
  Crew,
  CrewMembershipList,
  CrewMembersInput,
} from '@/services/api/schema';
import { toCrewOptions } from './crewOptions';

interface CrewAssignmentSheetProps {
  crews: Crew[];
  /** The members, their start date and the crews to propose. */
  input: CrewMembersInput;
  mutation: MutationResult<CrewMembershipList, CrewMembersInput>;
  onClose: () => void;
}

export function CrewAssignmentSheet({
  crews,
  input,
  mutation,
  onClose,
}: CrewAssignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { units, positions } = useOrganization();
  const { control, handleSubmit } = useForm({
    defaultValues: { crewIds: input.crewIds, unitId: '', positionId: '' },
  });
  const ownOption = { value: '', label: t('rotations.add.own') };

  return (
    <ConfirmSheet
      title={t('rotations.add.sheetTitle', { count: input.memberIds.length })}
      confirmLabel={t('common.add')}
      mutation={mutation}
      onClose={onClose}
      onConfirm={handleSubmit(({ crewIds, unitId, positionId }) =>
        mutation.mutate({
          ...input,
          crewIds,
          unitId: unitId || undefined,
          positionId: positionId || undefined,
        }),
      )}
    >
      <FormField control={control} name="crewIds" isRequired>
        {(field) => (
          <MultiSelectField
            label={t('rotations.crews')}
            icon="users"
            hint={t(
              field.value.length > 1
                ? 'rotations.add.spreadHint'
                : 'rotations.add.singleCrewHint',
            )}
            options={toCrewOptions(crews, t)}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="unitId">
        {(field) => (
          <SelectField
            label={t('common.fields.unit')}
            icon="map-pin"
            options={[ownOption, ...toRecordOptions(units)]}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="positionId">
        {(field) => (
          <SelectField
            label={t('common.fields.position')}
            icon="award"
            options={[ownOption, ...toRecordOptions(positions)]}
            {...field}
          />
        )}
      </FormField>
    </ConfirmSheet>
  );
}
