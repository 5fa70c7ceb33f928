import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatCards } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { ImportReport } from '@/services/api/schema';

const counts = [
  { key: 'addCount', color: 'green' },
  { key: 'updateCount', color: 'blue' },
  { key: 'skipCount', color: 'text' },
] as const;

export function ImportCounts({
  report,
  stage,
}: {
  report: ImportReport;
  stage: 'review' | 'result';
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <StatCards
      stats={counts.map(({ key, color }) => ({
        label: t(`imports.${stage}.${key}`),
        value: formatter.formatNumber(report[key]),
        color: report[key] > 0 ? color : 'secondaryText',
      }))}
    />
  );
}
