import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  Field,
  Notice,
  QueryFallback,
} from '@/components/common';
import { useSwapShiftOptions } from '@/hooks/resources/useSwaps';
import type { MemberRef } from '@/services/api/schema';
import { ShiftOptionCard } from './ShiftOptionCard';
import { ShiftOptionSheet } from './ShiftOptionSheet';

interface CounterpartShiftFieldProps {
  counterpart: MemberRef;
  requesterShiftId: string;
  /** A shift id, or empty. */
  value: string;
  onChange: (shiftId: string) => void;
  error?: string;
}

const inlineOptionCount = 3;

/** The first few of the colleague's shifts and the chosen one. A sheet holds them all. */
export function CounterpartShiftField({
  counterpart,
  requesterShiftId,
  value,
  onChange,
  error,
}: CounterpartShiftFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = useSwapShiftOptions({
    assigneeId: counterpart.id,
    requesterShiftId,
  });
  const allOptions = options.data?.items ?? [];
  const inlineOptions = allOptions.filter(
    (option, index) => index < inlineOptionCount || option.shift.id === value,
  );
  const name = counterpart.displayName;

  return (
    <Field label={t('requests.form.youTake')}>
      <Column>
        {!!error && <Notice tone="red" text={error} />}
        {!options.data && (
          <QueryFallback query={options} skeleton={{ rowCount: 2 }} />
        )}
        {options.data?.items.length === 0 && (
          <Notice text={t('requests.form.colleagueHasNoShifts', { name })} />
        )}
        {inlineOptions.map((option) => (
          <ShiftOptionCard
            key={option.shift.id}
            option={option}
            selectedShiftId={value}
            onSelect={onChange}
          />
        ))}
      </Column>
      {inlineOptions.length < allOptions.length && (
        <Button
          variant="link"
          label={t('requests.form.seeAllShifts', {
            shiftCount: allOptions.length,
          })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ShiftOptionSheet
          title={t('requests.form.colleagueShifts', { name })}
          options={options}
          selectedShiftId={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
