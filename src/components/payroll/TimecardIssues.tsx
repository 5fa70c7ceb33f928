import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MetaRow } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { TimecardIssue } from '@/services/api/schema';

export function TimecardIssues({
  issues,
}: {
  issues: TimecardIssue[];
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return issues.map(({ code, isBlocking, dates }) => (
    <MetaRow
      key={code}
      icon={isBlocking ? 'alert-octagon' : 'alert-triangle'}
      color={isBlocking ? 'red' : 'amber'}
      text={t(`payroll.issues.${code}`, {
        dates: dates
          .map((date) => formatter.formatDate(date, 'monthDay'))
          .join(', '),
      })}
    />
  ));
}
