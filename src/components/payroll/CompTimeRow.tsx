import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { CompTime, Overtime } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';
import { CompTimeSheet } from './CompTimeSheet';

export function CompTimeRow({ overtime }: { overtime: Overtime }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { compTime, overtimeMinutes } = overtime;
  const canElect = overtime.allowedActions.includes('elect_comp_time');

  function describeElection({
    electedMinutes,
    bankedMinutes,
    earnedMinutes,
    capHours,
  }: CompTime): string {
    if (electedMinutes === 0) return t('payroll.compTime.notElected');
    if (overtimeMinutes === 0) return t('payroll.compTime.noOvertime');
    const isCapped = bankedMinutes < Math.min(electedMinutes, overtimeMinutes);
    return joinDetails(
      t('payroll.compTime.banked', {
        banked: formatter.formatDuration(bankedMinutes),
        earned: formatter.formatDuration(earnedMinutes),
      }),
      isCapped ? t('payroll.compTime.capped', { hours: capHours }) : '',
    );
  }

  if (!compTime || (!canElect && compTime.bankedMinutes === 0)) return null;
  return (
    <>
      <ListRow
        isCompact
        leading={<IconTile icon="archive" tone="violet" />}
        title={t('payroll.compTime.title')}
        subtitle={describeElection(compTime)}
        onPress={canElect ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <CompTimeSheet
          overtime={overtime}
          compTime={compTime}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
