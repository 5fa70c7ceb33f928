import { useTranslation } from 'react-i18next';
import type { RankReason } from '@/services/api/schema';
import { useFormatter } from './useFormatter';

/** Returns the function that words the figure that a member was ranked by, then any tie-break. */
export function useRankReasonText(): (reason: RankReason) => string[] {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function describeSeniority({ hireDate }: RankReason): string {
    return hireDate
      ? t('members.detail.hired', {
          date: formatter.formatDate(hireDate, 'withYear'),
        })
      : t('bids.reasons.noHireDate');
  }

  function describeCriterion(reason: RankReason): string {
    switch (reason.criterion) {
      case 'seniority':
        return describeSeniority(reason);
      case 'fewest_extra_hours':
        return t('bids.reasons.extraHours', {
          duration: formatter.formatDuration(reason.extraMinutes ?? 0),
        });
      case 'longest_since_award':
        return reason.lastAwardAt
          ? t('bids.reasons.lastAward', {
              date: formatter.formatDateOf(reason.lastAwardAt, 'withYear'),
            })
          : t('bids.reasons.noAward');
      case 'longest_since_mandatory':
        return reason.lastMandatoryAt
          ? t('bids.reasons.lastMandatory', {
              date: formatter.formatDateOf(reason.lastMandatoryAt, 'withYear'),
            })
          : t('bids.reasons.noMandatory');
    }
  }

  function describeTieBreak(reason: RankReason): string[] {
    if (!reason.tieBreak) return [];
    return [
      reason.tieBreak === 'hire_date'
        ? describeSeniority(reason)
        : t(`bids.reasons.${reason.tieBreak}`),
    ];
  }

  return (reason) => [describeCriterion(reason), ...describeTieBreak(reason)];
}
