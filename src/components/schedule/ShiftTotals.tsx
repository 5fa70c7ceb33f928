import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { Shift } from '@/services/api/schema';
import { sumMinutes } from '@/utils/scheduleEntries';
import { joinDetails } from '@/utils/text';

/** "10 shifts · 228h". */
export function ShiftTotals({ shifts }: { shifts: Shift[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <AppText variant="small" color="secondaryText">
      {joinDetails(
        t('schedule.shiftCount', { count: shifts.length }),
        shifts.length > 0 && formatter.formatDuration(sumMinutes(shifts)),
      )}
    </AppText>
  );
}
