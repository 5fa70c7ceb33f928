import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Field, type FieldProps } from './Field';

interface StepperFieldProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function StepperField({
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  ...field
}: StepperFieldProps): ReactNode {
  const { t } = useTranslation();
  const { label } = field;
  return (
    <Field {...field}>
      <Row justify="space-between">
        <IconButton
          icon="minus"
          label={t('common.form.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(value - step, min))}
        />
        <AppText variant="section" align="center" aria-live="polite" isTabular>
          {formatValue(value)}
        </AppText>
        <IconButton
          icon="plus"
          label={t('common.form.increase', { label })}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(value + step, max))}
        />
      </Row>
    </Field>
  );
}
