import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Badge,
  ListGroup,
  ListRow,
  Row,
  SectionHeader,
} from '@/components/common';
import type {
  ImportColumn,
  ImportColumnOverride,
  ImportReport,
} from '@/services/api/schema';
import { ColumnSheet } from './ColumnSheet';
import { useColumnName } from './useColumnName';

interface ColumnListProps {
  report: ImportReport;
  overrides: ImportColumnOverride[];
  onChange: (overrides: ImportColumnOverride[]) => void;
}

/** A choice replaces an earlier one for its column, and takes its field from another column. */
function isReplacedBy(
  earlier: ImportColumnOverride,
  later: ImportColumnOverride,
): boolean {
  const hasSameTarget =
    later.field === 'balance'
      ? later.ptoTypeId !== undefined && earlier.ptoTypeId === later.ptoTypeId
      : later.field !== 'ignored' && earlier.field === later.field;
  return earlier.index === later.index || hasSameTarget;
}

export function ColumnList({
  report,
  overrides,
  onChange,
}: ColumnListProps): ReactNode {
  const { t } = useTranslation();
  const getColumnName = useColumnName();
  const [openColumn, setOpenColumn] = useState<ImportColumn>();

  return (
    <>
      <SectionHeader
        title={t('imports.columns.title')}
        trailing={
          <AppText variant="small" color="secondaryText">
            {t('imports.columns.hint')}
          </AppText>
        }
      />
      <ListGroup>
        {report.columns
          .filter(({ title, example }) => title || example)
          .map((column) => (
            <ListRow
              key={column.index}
              title={getColumnName(column.index, column.title)}
              subtitle={<ColumnTarget column={column} />}
              onPress={() => setOpenColumn(column)}
            />
          ))}
      </ListGroup>
      {openColumn && (
        <ColumnSheet
          column={openColumn}
          fields={report.availableFields}
          onSelect={(override) =>
            onChange([
              ...overrides.filter(
                (earlier) => !isReplacedBy(earlier, override),
              ),
              override,
            ])
          }
          onClose={() => setOpenColumn(undefined)}
        />
      )}
    </>
  );
}

function ColumnTarget({
  column: { field, ptoTypeName, example },
}: {
  column: ImportColumn;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row isWrapping gap={6} style={styles.target}>
      <Badge
        tone={field === 'ignored' ? 'gray' : 'green'}
        icon={field === 'ignored' ? 'slash' : 'arrow-right'}
        label={
          ptoTypeName
            ? t('imports.columns.balance', { name: ptoTypeName })
            : t(`imports.fields.${field}`)
        }
      />
      <AppText variant="small" color="secondaryText" numberOfLines={1}>
        {example || t('imports.columns.empty')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ target: { marginTop: 4 } });
