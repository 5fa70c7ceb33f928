import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import type { Shift } from '@/services/api/schema';
import { AwardRanking } from './AwardRanking';
import { MandatoryNotice } from './MandatoryNotice';

/** What became of a shift that can no longer be filled: it was assigned or cancelled, or it ended. */
export function VacancyOutcome({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const isFilled = shift.status === 'published';
  return (
    <>
      <ShiftCard shift={shift} accent={isFilled ? 'green' : 'gray'}>
        {isFilled ? (
          <Notice
            tone="green"
            text={t('vacancy.filled', { name: shift.assigneeName })}
          />
        ) : (
          <Notice tone="gray" text={t('bids.errors.shift_not_open')} />
        )}
        <MandatoryNotice shift={shift} />
      </ShiftCard>
      <AwardRanking shiftId={shift.id} />
    </>
  );
}
