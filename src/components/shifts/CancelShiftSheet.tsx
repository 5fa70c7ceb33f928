import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonField } from '@/components/audit/ReasonField';
import { ConfirmSheet } from '@/components/common';
import { useUpdateShift } from '@/hooks/resources/useShiftEditing';
import type { Shift } from '@/services/api/schema';
import { ShiftCard } from './ShiftCard';

export function CancelShiftSheet({
  shift,
  onClose,
}: {
  shift: Shift;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const update = useUpdateShift(shift.id);
  const consequences = [
    shift.assigneeName
      ? t('schedule.cancel.assigned', { name: shift.assigneeName })
      : t('schedule.cancel.open'),
    shift.pendingSwap && t('schedule.cancel.pendingSwap'),
    t('schedule.cancel.irreversible'),
  ];
  return (
    <ConfirmSheet
      isDestructive
      title={t('schedule.cancel.title')}
      message={consequences.filter(Boolean).join(' ')}
      confirmLabel={t('schedule.actions.cancel')}
      cancelLabel={t('schedule.cancel.keep')}
      mutation={update}
      onConfirm={() =>
        update.mutate(
          { status: 'cancelled', reason: reason || undefined },
          { onSuccess: onClose },
        )
      }
      onClose={onClose}
    >
      <ShiftCard shift={shift} />
      <ReasonField value={reason} onChange={setReason} />
    </ConfirmSheet>
  );
}
