import { type ReactNode, useState } from 'react';
import type { Position, Unit } from '@/services/api/schema';
import { Chip } from './Chip';
import { OptionSheet } from './form/OptionSheet';
import { toRecordOptions } from './form/recordOptions';

interface FilterChipProps {
  label: string;
  /** Names the choice that removes the filter. */
  allLabel: string;
  records: (Unit | Position)[];
  value: string | null;
  onChange: (id: string | null) => void;
}

export function FilterChip({
  label,
  allLabel,
  records,
  value,
  onChange,
}: FilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        label={records.find(({ id }) => id === value)?.name ?? label}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[
            { value: null, label: allLabel },
            ...toRecordOptions(records),
          ]}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
