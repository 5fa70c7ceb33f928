import type { ReactNode } from 'react';
import { Chip, Field, type FieldProps, Row } from '@/components/common';
import { useActivePtoTypes } from '@/hooks/usePtoTypes';
import { useRecordName } from '@/hooks/useRecordName';

interface PtoTypeFieldProps extends FieldProps {
  value: string;
  onChange: (ptoTypeId: string) => void;
  /** The active types by default. */
  ptoTypeIds?: string[];
}

export function PtoTypeField({
  value,
  onChange,
  ptoTypeIds,
  ...field
}: PtoTypeFieldProps): ReactNode {
  const getRecordName = useRecordName();
  const activeIds = useActivePtoTypes().map(({ id }) => id);
  return (
    <Field {...field}>
      <Row
        isWrapping
        gap={0}
        role="radiogroup"
        aria-label={field.label}
        style={{ columnGap: 8 }}
      >
        {(ptoTypeIds ?? activeIds).map((id) => (
          <Chip
            key={id}
            label={getRecordName(id)}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </Row>
    </Field>
  );
}
