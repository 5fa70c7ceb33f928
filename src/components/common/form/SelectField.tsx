import { type ReactNode, useState } from 'react';
import type { IconName } from '../Icon';
import { type FieldProps, PickerField } from './Field';
import { type Option, OptionSheet } from './OptionSheet';

interface SelectProps<Value> extends FieldProps {
  options: Option<Value>[];
  icon?: IconName;
  placeholder?: string;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: SelectProps<Value> & {
  value: Value;
  onChange: (value: Value) => void;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function MultiSelectField<Value>({
  options,
  value: values,
  onChange,
  ...field
}: SelectProps<Value> & {
  value: Value[];
  onChange: (values: Value[]) => void;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabels = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label);

  function toggleValue(value: Value): void {
    onChange(
      values.includes(value)
        ? values.filter((other) => other !== value)
        : [...values, value],
    );
  }

  return (
    <>
      <PickerField
        {...field}
        text={selectedLabels.join(', ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          isMultiple
          title={field.label}
          options={options}
          selectedValues={values}
          onSelect={toggleValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
