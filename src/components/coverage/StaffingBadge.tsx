import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common';
import { useCoverage } from '@/hooks/resources/useCoverage';
import { useRecordName } from '@/hooks/useRecordName';
import type { CalendarDate } from '@/utils/dates';

/** Renders nothing for a unit without a requirement on that date. */
export function StaffingBadge({
  unitId,
  date,
}: {
  unitId: string;
  date: CalendarDate;
}): ReactNode {
  const { t } = useTranslation();
  const getRecordName = useRecordName();
  const coverage = useCoverage({ startDate: date, endDate: date }).data?.find(
    (item) => item.unitId === unitId,
  );
  if (!coverage) return null;

  const { requiredCount, missingCount, gaps } = coverage;
  if (missingCount === 0)
    return (
      <Badge
        tone="green"
        icon="check"
        label={t('coverage.staffed', { requiredCount })}
      />
    );

  const [positionId, ...otherPositionIds] = new Set(
    gaps.map((gap) => gap.positionId),
  );
  const label =
    otherPositionIds.length === 0
      ? t('coverage.needsPosition', {
          missingCount,
          positionName: getRecordName(positionId),
        })
      : t('coverage.needsPeople', { count: missingCount });
  return <Badge tone="red" icon="alert-triangle" label={label} />;
}
