import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FieldProps, FormField, TextField } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { parsePtoAmount } from '@/utils/pto';

interface AmountFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | null>;
  max: number;
  allowsZero?: boolean;
  /** Shown while the field is null, which is until the user types. */
  proposedText?: string;
}

/** A form field for hours or days. Read its text with `parsePtoAmount`. */
export function AmountField<Values extends FieldValues>({
  control,
  name,
  max,
  allowsZero,
  proposedText = '',
  ...fieldProps
}: AmountFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function validateAmount(text: string | null): string | undefined {
    if (text === null || (fieldProps.isOptional && text.trim() === ''))
      return undefined;
    const amount = parsePtoAmount(text);
    if (amount === undefined) return t('timeOff.amount.invalid');
    if (amount === 0 && !allowsZero) return t('timeOff.amount.zero');
    return amount > max
      ? t('timeOff.amount.tooLarge', { max: formatter.formatNumber(max) })
      : undefined;
  }

  return (
    <FormField control={control} name={name} validate={validateAmount}>
      {(field) => (
        <TextField
          keyboardType="decimal-pad"
          maxLength={10}
          {...fieldProps}
          {...field}
          value={field.value ?? proposedText}
          onChange={(text) => field.onChange(text as typeof field.value)}
        />
      )}
    </FormField>
  );
}
