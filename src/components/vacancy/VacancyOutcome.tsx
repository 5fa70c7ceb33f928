import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import type { Shift } from '@/services/api/schema';
import { AwardRanking } from './AwardRanking';
import { MandatoryNotice } from './MandatoryNotice';

/** What became of a shift that can no longer be filled: it was assigned or cancelled, or it ended. */
export function VacancyOutcome({ shift }: { shift: Shift }): ReactNode {
  const navigation = useNavigation();
  const shiftId = shift.id;
  return (
    <>
      <ShiftCard
        shift={shift}
        accent={shift.status === 'published' ? 'blue' : 'gray'}
        badge={null}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId })}
      >
        <OutcomeNotice shift={shift} />
      </ShiftCard>
      <AwardRanking shiftId={shiftId} />
    </>
  );
}

function OutcomeNotice({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  if (shift.status !== 'published')
    return <Notice tone="gray" text={t('bids.errors.shift_not_open')} />;
  if (shift.assignmentKind === 'mandatory')
    return <MandatoryNotice shift={shift} />;
  return (
    <Notice
      tone="green"
      text={t('vacancy.filled', { name: shift.assigneeName })}
    />
  );
}
