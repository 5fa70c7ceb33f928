import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useProblemText } from '@/hooks/useProblemText';
import type { PlannedShiftConflict } from '@/services/api/schema';

interface PlanConflictNoticeProps {
  /** Says what will happen to the shifts that conflict. */
  summary: string;
  conflicts: PlannedShiftConflict[];
}

const maxReasonCount = 8;

export function PlanConflictNotice({
  summary,
  conflicts,
}: PlanConflictNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { describeConflict } = useProblemText();
  if (conflicts.length === 0) return null;

  const reasons = [
    ...new Set(
      conflicts.map(({ conflict }) => `• ${describeConflict(conflict)}`),
    ),
  ];
  const lines = [summary, ...reasons.slice(0, maxReasonCount)];
  if (reasons.length > maxReasonCount)
    lines.push(
      t('schedule.moreConflicts', {
        otherCount: reasons.length - maxReasonCount,
      }),
    );
  return <Notice tone="amber" text={lines.join('\n')} />;
}
