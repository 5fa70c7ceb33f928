import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionHeader, type TextColor } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecordName } from '@/hooks/useRecordName';
import type { PayCategory, PayLine } from '@/services/api/schema';
import { capitalize, joinDetails } from '@/utils/text';
import { MinutesRow } from './MinutesRow';

const categoryColors: Record<PayCategory, TextColor> = {
  regular: 'text',
  overtime: 'amber',
  comp_time: 'violet',
  time_off: 'green',
};

/** The lines that an export holds for a timecard. */
export function PayLineList({ lines }: { lines: PayLine[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getRecordName = useRecordName();
  if (lines.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('payroll.detail.lines')} />
      <Card>
        {lines.map(({ date, category, ptoTypeId, minutes }, index) => (
          <MinutesRow
            key={index}
            label={joinDetails(
              capitalize(formatter.formatDate(date)),
              getRecordName(ptoTypeId) || t(`payroll.categories.${category}`),
            )}
            minutes={minutes}
            color={categoryColors[category]}
          />
        ))}
      </Card>
    </>
  );
}
