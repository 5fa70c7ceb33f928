import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormField,
  FormScreen,
  QueryContent,
  Screen,
  SegmentedControl,
  StatCards,
  TextField,
} from '@/components/common';
import { AmountField } from '@/components/timeOff/AmountField';
import { NoPtoTypesState } from '@/components/timeOff/NoPtoTypesState';
import { PtoTypeField } from '@/components/timeOff/PtoTypeField';
import { useAdjustBalance, usePto } from '@/hooks/resources/usePto';
import { useFormatter } from '@/hooks/useFormatter';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import { usePtoType } from '@/hooks/usePtoTypes';
import { useRecordName } from '@/hooks/useRecordName';
import type { ScreenProps } from '@/navigation/types';
import type { PtoBalance } from '@/services/api/schema';
import { maxBalanceAmount, parsePtoAmount, sortByPtoKind } from '@/utils/pto';

const operations = ['add', 'subtract', 'set'] as const;

interface AdjustmentValues {
  ptoTypeId: string;
  operation: (typeof operations)[number];
  amount: string;
  reason: string;
}

export function PtoAdjustmentScreen({
  route,
}: ScreenProps<'PtoAdjustment'>): ReactNode {
  const { t } = useTranslation();
  const getRecordName = useRecordName();
  const overview = usePto(route.params.memberId);
  const balances = sortByPtoKind(
    overview.data?.balances ?? [],
    ({ ptoTypeId }) => getRecordName(ptoTypeId),
  );
  const defaultBalance =
    balances.find(({ ptoTypeId }) => ptoTypeId === route.params.ptoTypeId) ??
    balances[0];

  if (defaultBalance)
    return (
      <AdjustmentForm
        memberName={overview.data?.memberName}
        balances={balances}
        defaultBalance={defaultBalance}
      />
    );
  return (
    <Screen kind="modal" title={t('timeOff.adjustment.title')}>
      <QueryContent query={overview}>{() => <NoPtoTypesState />}</QueryContent>
    </Screen>
  );
}

interface AdjustmentFormProps {
  memberName?: string;
  balances: PtoBalance[];
  defaultBalance: PtoBalance;
}

function AdjustmentForm({
  memberName,
  balances,
  defaultBalance,
}: AdjustmentFormProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const id = useNewRecordId();
  const adjustment = useAdjustBalance(defaultBalance.memberId);
  const { control, handleSubmit, formState } = useForm<AdjustmentValues>({
    defaultValues: {
      ptoTypeId: defaultBalance.ptoTypeId,
      operation: 'add',
      amount: '',
      reason: '',
    },
  });
  const [ptoTypeId, operation, amountText] = useWatch({
    control,
    name: ['ptoTypeId', 'operation', 'amount'],
  });
  const { unit } = usePtoType(ptoTypeId);
  const { available } =
    balances.find((balance) => balance.ptoTypeId === ptoTypeId) ??
    defaultBalance;
  const mode = operation === 'set' ? 'set' : 'add';
  const amount =
    (parsePtoAmount(amountText) ?? 0) * (operation === 'subtract' ? -1 : 1);
  const newAvailable = mode === 'set' ? amount : available + amount;

  return (
    <FormScreen
      title={t('timeOff.adjustment.title')}
      subtitle={memberName}
      submitLabel={t('common.save')}
      mutation={adjustment}
      control={control}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(({ reason }) =>
        adjustment.mutate({ id, ptoTypeId, mode, amount, reason }),
      )}
    >
      <Card>
        <FormField control={control} name="ptoTypeId">
          {(field) => (
            <PtoTypeField
              label={t('timeOff.type')}
              ptoTypeIds={balances.map((balance) => balance.ptoTypeId)}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Card>
        <FormField control={control} name="operation">
          {({ value, onChange }) => (
            <SegmentedControl
              options={operations.map((option) => ({
                value: option,
                label: t(`timeOff.adjustment.${option}`),
              }))}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
        <AmountField
          control={control}
          name="amount"
          label={t(`timeOff.units.${unit}`)}
          max={maxBalanceAmount}
          allowsZero={mode === 'set'}
        />
      </Card>
      <StatCards
        stats={[
          {
            label: t('timeOff.adjustment.current'),
            value: formatter.formatNumber(available),
          },
          {
            label: t('timeOff.adjustment.result'),
            value: formatter.formatNumber(newAvailable),
            color: newAvailable < 0 ? 'red' : 'link',
          },
        ]}
      />
      <Card>
        <FormField control={control} name="reason" isRequired>
          {(field) => (
            <TextField
              label={t('timeOff.adjustment.reason')}
              hint={t('timeOff.adjustment.reasonHint')}
              maxLength={500}
              {...field}
            />
          )}
        </FormField>
      </Card>
    </FormScreen>
  );
}
