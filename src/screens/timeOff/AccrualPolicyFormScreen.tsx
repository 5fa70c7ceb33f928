import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormField,
  FormScreen,
  Notice,
  Screen,
  TextField,
} from '@/components/common';
import {
  buildEmptyPolicyValues,
  toPolicyInput,
  toPolicyValues,
} from '@/components/timeOff/accrualPolicyValues';
import { AccrualTiersCard } from '@/components/timeOff/AccrualTiersCard';
import { AmountField } from '@/components/timeOff/AmountField';
import { NoPtoTypesState } from '@/components/timeOff/NoPtoTypesState';
import { PtoTypeField } from '@/components/timeOff/PtoTypeField';
import { useSaveAccrualPolicy } from '@/hooks/resources/useAccrualPolicies';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import { useActivePtoTypes, usePtoType } from '@/hooks/usePtoTypes';
import type { ScreenProps } from '@/navigation/types';
import { maxBalanceAmount } from '@/utils/pto';

export function AccrualPolicyFormScreen({
  route,
  navigation,
}: ScreenProps<'AccrualPolicyForm'>): ReactNode {
  const { t } = useTranslation();
  const policy = route.params?.policy;
  const [defaultType] = useActivePtoTypes();
  const newPolicyId = useNewRecordId();
  const mutation = useSaveAccrualPolicy(policy?.id);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: policy
      ? toPolicyValues(policy)
      : buildEmptyPolicyValues(defaultType?.id ?? ''),
  });
  const { name: ptoTypeName, unit } = usePtoType(
    useWatch({ control, name: 'ptoTypeId' }),
  );
  const title = t(policy ? 'timeOff.accrual.edit' : 'timeOff.accrual.new');

  if (!defaultType)
    return (
      <Screen kind="modal" title={title}>
        <NoPtoTypesState />
      </Screen>
    );
  return (
    <FormScreen
      title={title}
      subtitle={policy && ptoTypeName}
      submitLabel={t('common.save')}
      mutation={mutation}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) =>
        mutation.mutate({
          ...toPolicyInput(values),
          id: policy?.id ?? newPolicyId,
        }),
      )}
      onSaved={
        policy
          ? undefined
          : () => navigation.replace('AccrualPolicy', { policyId: newPolicyId })
      }
    >
      <Card>
        <FormField control={control} name="name" isRequired>
          {(field) => (
            <TextField
              label={t('common.fields.name')}
              placeholder={t('timeOff.accrual.namePlaceholder')}
              maxLength={80}
              {...field}
            />
          )}
        </FormField>
      </Card>
      {!policy && (
        <Card>
          <FormField control={control} name="ptoTypeId">
            {(field) => <PtoTypeField label={t('timeOff.type')} {...field} />}
          </FormField>
        </Card>
      )}
      <AccrualTiersCard control={control} unit={unit} />
      <Card>
        <AmountField
          isOptional
          control={control}
          name="cap"
          label={t(`timeOff.accrual.cap.${unit}`)}
          hint={t('timeOff.accrual.capHint')}
          max={maxBalanceAmount}
        />
      </Card>
      {policy && <Notice text={t('timeOff.accrual.editNotice')} />}
    </FormScreen>
  );
}
