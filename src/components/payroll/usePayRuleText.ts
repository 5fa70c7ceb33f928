import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import type { LegalThreshold, PayRule } from '@/services/api/schema';

interface PayRuleText {
  getRuleName: (rule: PayRule) => string;
  /** "Overtime after 212 hours in 28 days". */
  describeThreshold: (threshold: LegalThreshold) => string;
}

export function usePayRuleText(): PayRuleText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return {
    getRuleName: (rule) =>
      rule.isDefault ? t('payroll.rules.defaultName') : rule.name,
    describeThreshold({
      thresholdMinutes,
      dailyThresholdMinutes,
      workPeriodDays: days,
    }) {
      if (!thresholdMinutes) return t('payroll.threshold.none');
      const hours = formatter.formatNumber(thresholdMinutes / 60, 2);
      return dailyThresholdMinutes
        ? t('payroll.threshold.daily', {
            hours,
            days,
            dailyHours: dailyThresholdMinutes / 60,
          })
        : t('payroll.threshold.period', { hours, days });
    },
  };
}
