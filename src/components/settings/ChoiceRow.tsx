import { type ReactNode, useState } from 'react';
import {
  ListRow,
  type ListRowProps,
  type Option,
  OptionSheet,
} from '@/components/common';

interface ChoiceRowProps<Value> extends Pick<
  ListRowProps,
  'title' | 'leading'
> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Disables the row, and shows in place of the value. */
  disabledReason?: string;
}

/** A setting that shows its value and opens a sheet of the choices. */
export function ChoiceRow<Value>({
  title,
  leading,
  options,
  value,
  onChange,
  disabledReason,
}: ChoiceRowProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        leading={leading}
        subtitle={
          disabledReason ??
          options.find((option) => option.value === value)?.label
        }
        isDisabled={disabledReason !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
