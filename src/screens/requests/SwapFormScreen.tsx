import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormField,
  FormScreen,
  SegmentedControl,
  TimeZoneNote,
} from '@/components/common';
import { ColleagueField } from '@/components/swaps/ColleagueField';
import { CounterpartShiftField } from '@/components/swaps/CounterpartShiftField';
import { RequesterShiftField } from '@/components/swaps/RequesterShiftField';
import { SwapCredits } from '@/components/swaps/SwapCredits';
import { useCreateSwap, useSwapPreview } from '@/hooks/resources/useSwaps';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import type { ScreenProps } from '@/navigation/types';
import type { SwapColleagueOption, SwapType } from '@/services/api/schema';

interface SwapFormValues {
  type: SwapType;
  requesterShiftId: string;
  /** Null on a cover means anyone eligible. */
  counterpart: SwapColleagueOption | null;
  counterpartShiftId: string;
}

const swapTypes: SwapType[] = ['swap', 'cover'];

export function SwapFormScreen({ route }: ScreenProps<'SwapForm'>): ReactNode {
  const { t } = useTranslation();
  const id = useNewRecordId();
  const createSwap = useCreateSwap();
  const { control, handleSubmit, formState, setValue, clearErrors } =
    useForm<SwapFormValues>({
      defaultValues: {
        type: route.params.type,
        requesterShiftId: route.params.shiftId ?? '',
        counterpart: null,
        counterpartShiftId: '',
      },
    });
  const [type, requesterShiftId, counterpart, counterpartShiftId] = useWatch({
    control,
    name: ['type', 'requesterShiftId', 'counterpart', 'counterpartShiftId'],
  });
  const input = {
    type,
    requesterShiftId,
    counterpartId: counterpart?.id,
    counterpartShiftId: type === 'swap' ? counterpartShiftId : undefined,
  };
  const preview = useSwapPreview(input);

  function getSubmitLabel(): string {
    if (counterpart)
      return t('requests.form.sendTo', {
        name: counterpart.displayName.split(' ')[0],
      });
    return t(`requests.form.submitLabels.${type}`);
  }

  return (
    <FormScreen
      title={t(`requests.form.titles.${type}`)}
      submitLabel={getSubmitLabel()}
      mutation={createSwap}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(() => createSwap.mutate({ id, ...input }))}
    >
      <SegmentedControl
        options={swapTypes.map((value) => ({
          value,
          label: t(`requests.form.types.${value}`),
        }))}
        value={type}
        onChange={(value) => {
          setValue('type', value);
          clearErrors();
        }}
      />
      <FormField control={control} name="requesterShiftId" isRequired>
        {(field) => <RequesterShiftField {...field} />}
      </FormField>
      <FormField
        control={control}
        name="counterpart"
        isRequired={type === 'swap'}
      >
        {(field) => (
          <ColleagueField
            {...field}
            requesterShiftId={requesterShiftId}
            allowsAnyone={type === 'cover'}
            onChange={(colleague) => {
              if (colleague?.id !== counterpart?.id)
                setValue('counterpartShiftId', '');
              field.onChange(colleague);
            }}
          />
        )}
      </FormField>
      {type === 'swap' && counterpart && (
        <FormField
          control={control}
          name="counterpartShiftId"
          validate={(shiftId) =>
            shiftId ? undefined : t('requests.form.chooseCounterpartShift')
          }
        >
          {(field) => (
            <CounterpartShiftField
              {...field}
              counterpart={counterpart}
              requesterShiftId={requesterShiftId}
            />
          )}
        </FormField>
      )}
      <SwapCredits credits={preview.data?.credits ?? []} />
      <TimeZoneNote />
    </FormScreen>
  );
}
