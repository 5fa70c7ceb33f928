import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, SelectField } from '@/components/common';
import type { ReadOptions } from '@/hooks/resources/useImports';
import type { ImportReport } from '@/services/api/schema';
import { ColumnList } from './ColumnList';
import { DateOrderCard } from './DateOrderCard';
import { ImportCounts } from './ImportCounts';
import { NewNamesCard } from './NewNamesCard';
import { ProblemList } from './ProblemList';
import { SampleRowList } from './SampleRowList';
import { useColumnName } from './useColumnName';

interface ImportPreviewProps extends PropsWithChildren {
  report: ImportReport;
  options: ReadOptions;
  onOptionsChange: (options: ReadOptions) => void;
}

/** What an import would do. Children come before the details. */
export function ImportPreview({
  report,
  options,
  onOptionsChange,
  children,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const getColumnName = useColumnName();
  const ignoredNames = report.columns
    .filter(({ field, example }) => field === 'ignored' && example !== '')
    .map(({ index, title }) => getColumnName(index, title));
  const isUnchanged =
    report.problemCount + report.addCount + report.updateCount === 0;

  return (
    <>
      {report.sheetNames.length > 1 && (
        <Card>
          <SelectField
            icon="layers"
            label={t('imports.review.sheet')}
            hint={t('imports.review.sheetHint')}
            options={report.sheetNames.map((name) => ({
              value: name,
              label: name,
            }))}
            value={options.sheetName ?? report.sheetName}
            onChange={(sheetName) =>
              onOptionsChange({ sheetName, columns: [] })
            }
          />
        </Card>
      )}
      {report.dateQuestion && (
        <DateOrderCard
          question={report.dateQuestion}
          value={options.dateOrder}
          onChange={(dateOrder) => onOptionsChange({ ...options, dateOrder })}
        />
      )}
      {report.sampleRows.length > 0 && (
        <ImportCounts report={report} stage="review" />
      )}
      {isUnchanged && (
        <Notice tone="green" text={t('imports.review.unchanged')} />
      )}
      <ProblemList report={report} />
      {report.keptBalanceCount > 0 && (
        <Notice
          tone="amber"
          text={t('imports.review.keptBalances', {
            count: report.keptBalanceCount,
          })}
        />
      )}
      {report.problemCount === 0 && ignoredNames.length > 0 && (
        <Notice
          text={t('imports.columns.ignored', {
            count: ignoredNames.length,
            names: ignoredNames.join(', '),
          })}
        />
      )}
      {report.hasGuessedEncoding && (
        <Notice tone="amber" text={t('imports.review.guessedEncoding')} />
      )}
      {children}
      <NewNamesCard report={report} />
      <SampleRowList rows={report.sampleRows} />
      <ColumnList
        report={report}
        overrides={options.columns}
        onChange={(columns) => onOptionsChange({ ...options, columns })}
      />
    </>
  );
}
