import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/common';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import { useCurrentMember } from '@/contexts/MemberContext';
import type { SwapRequest } from '@/services/api/schema';

/** The request's shifts as they were offered. Each opens its Shift Detail. */
export function SwapShifts({ request }: { request: SwapRequest }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownMemberId = useCurrentMember().id;
  return [request.requesterShift, request.counterpartShift]
    .filter((shift) => shift !== null)
    .map((shift) => (
      <Field
        key={shift.id}
        label={
          shift.assigneeId === ownMemberId
            ? t('requests.detail.fromYou')
            : t('requests.detail.fromMember', { name: shift.assigneeName })
        }
      >
        <ShiftCard
          shift={shift}
          badge={null}
          onPress={() =>
            navigation.navigate('ShiftDetail', { shiftId: shift.id })
          }
        />
      </Field>
    ));
}
