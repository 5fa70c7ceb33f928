import type { ReactNode, RefCallback } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  /** Lets a failed submit focus the first invalid TextField. Other fields ignore it. */
  ref: RefCallback<unknown>;
}

interface FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> {
  control: Control<Values>;
  name: Name;
  isRequired?: boolean;
  /** Returns the error message, or undefined for a valid value. */
  validate?: (
    value: FieldPathValue<Values, Name>,
    values: Values,
  ) => string | undefined;
  children: (binding: FieldBinding<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds a field to react-hook-form: `{(field) => <TextField label="…" {...field} />}`. */
export function FormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  isRequired,
  validate,
  children,
}: FormFieldProps<Values, Name>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({
    control,
    name,
    rules: {
      validate(currentValue, values) {
        const isBlank = String(currentValue ?? '').trim() === '';
        return isRequired && isBlank
          ? t('common.form.required')
          : validate?.(currentValue, values);
      },
    },
  });
  return children({ value, onChange, ref, error: fieldState.error?.message });
}
