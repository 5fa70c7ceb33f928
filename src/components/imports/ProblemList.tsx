import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, ListRow, Notice } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useProblemText } from '@/hooks/useProblemText';
import { ApiError } from '@/services/api/errors';
import type {
  ImportField,
  ImportProblem,
  ImportReport,
} from '@/services/api/schema';
import { ExpandableGroup } from './ExpandableGroup';
import { listFileProblems } from './fileProblems';
import { useColumnName } from './useColumnName';

export function ProblemList({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { problems, totalCount } = listFileProblems(report);
  if (totalCount === 0) return null;

  return (
    <>
      <Notice
        tone="red"
        text={t('imports.problems.summary', {
          count: totalCount,
          amount: formatter.formatNumber(totalCount),
        })}
      />
      <ExpandableGroup initialCount={5}>
        {problems.map((problem, index) => (
          <ProblemRow key={index} problem={problem} />
        ))}
      </ExpandableGroup>
      {totalCount > problems.length && (
        <AppText variant="small" color="secondaryText" align="center">
          {t('imports.problems.truncated', { amount: problems.length })}
        </AppText>
      )}
    </>
  );
}

function ProblemRow({ problem }: { problem: ImportProblem }): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useProblemText();
  const getColumnName = useColumnName();
  const { rowNumber, columnIndex, columnTitle, code, params, value } = problem;
  const field = params.field as ImportField | undefined;

  const location = [
    rowNumber !== undefined && t('imports.row', { rowNumber }),
    columnIndex !== undefined && getColumnName(columnIndex, columnTitle),
  ].filter(Boolean);
  // The position can be one that the import would create, so only the cell has its name.
  const cause =
    code === 'position_not_held'
      ? t('imports.problems.positionNotHeld', {
          memberName: params.memberName,
          value,
        })
      : describeError(
          new ApiError(422, {
            ...problem,
            params: {
              ...params,
              value,
              fieldName: field && t(`imports.fields.${field}`),
            },
          }),
        );

  return (
    <ListRow
      leading={<Icon name="alert-circle" color="red" />}
      title={location.join(' · ') || t('imports.columns.title')}
      subtitle={cause}
    />
  );
}
