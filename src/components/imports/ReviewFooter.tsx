import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { ImportKind, ImportReport } from '@/services/api/schema';
import { listFileProblems } from './fileProblems';

interface ReviewFooterProps {
  kind: ImportKind;
  report: ImportReport;
  isLoading: boolean;
  onSubmit: () => void;
  onPickFile: () => void;
}

export function ReviewFooter({
  kind,
  report,
  isLoading,
  onSubmit,
  onPickFile,
}: ReviewFooterProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const changeCount = report.addCount + report.updateCount;

  if (listFileProblems(report).totalCount > 0)
    return (
      <Button
        icon="upload"
        label={t('imports.review.chooseCorrected')}
        isLoading={isLoading}
        onPress={onPickFile}
      />
    );
  if (report.problemCount > 0)
    return (
      <>
        <AppText variant="small" color="secondaryText" align="center">
          {t('imports.dateOrder.required')}
        </AppText>
        <Button
          isDisabled
          label={t('imports.start.title')}
          isLoading={isLoading}
          onPress={onSubmit}
        />
      </>
    );
  if (changeCount === 0)
    return (
      <Button
        variant="secondary"
        label={t('imports.review.chooseAnother')}
        isLoading={isLoading}
        onPress={onPickFile}
      />
    );
  return (
    <Button
      label={t(`imports.${kind}.submit`, {
        count: changeCount,
        amount: formatter.formatNumber(changeCount),
      })}
      isLoading={isLoading}
      onPress={onSubmit}
    />
  );
}
