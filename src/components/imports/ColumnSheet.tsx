import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/common';
import { useActivePtoTypes } from '@/hooks/usePtoTypes';
import type {
  ImportColumn,
  ImportColumnOverride,
  ImportField,
} from '@/services/api/schema';
import { useColumnName } from './useColumnName';

interface ColumnSheetProps {
  column: ImportColumn;
  fields: ImportField[];
  onSelect: (override: ImportColumnOverride) => void;
  onClose: () => void;
}

/** Chooses what a column is read as. An option's value is a field, or the id of a PTO type. */
export function ColumnSheet({
  column,
  fields,
  onSelect,
  onClose,
}: ColumnSheetProps): ReactNode {
  const { t } = useTranslation();
  const ptoTypes = useActivePtoTypes();
  const name = useColumnName()(column.index, column.title);

  const balanceOptions = ptoTypes.map((ptoType) => ({
    value: ptoType.id,
    label: t('imports.columns.balance', { name: ptoType.name }),
  }));
  if (column.title && !column.ptoTypeId)
    balanceOptions.push({
      value: 'balance',
      label: t('imports.columns.newBalance'),
    });

  function selectValue(value: string): void {
    const field = fields.find((candidate) => candidate === value);
    onSelect(
      field
        ? { index: column.index, field }
        : { index: column.index, field: 'balance', ptoTypeId: value },
    );
  }

  return (
    <OptionSheet
      title={t('imports.columns.sheetTitle', { name })}
      options={fields.flatMap((field) =>
        field === 'balance'
          ? balanceOptions
          : { value: field, label: t(`imports.fields.${field}`) },
      )}
      selectedValues={[column.ptoTypeId ?? column.field]}
      onSelect={selectValue}
      onClose={onClose}
    />
  );
}
