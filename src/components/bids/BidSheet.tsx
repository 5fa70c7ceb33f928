import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  Divider,
  NoteInset,
  TextField,
} from '@/components/common';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import { useCreateBid } from '@/hooks/resources/useBids';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import type { Shift } from '@/services/api/schema';
import { BiddingSummary } from './BiddingSummary';
import { RankCriterionRow } from './RankCriterionRow';

interface BidSheetProps {
  shift: Shift;
  /** Held by the caller, so that closing the sheet does not lose it. */
  note: string;
  onChangeNote: (note: string) => void;
  onClose: () => void;
}

export function BidSheet({
  shift,
  note,
  onChangeNote,
  onClose,
}: BidSheetProps): ReactNode {
  const { t } = useTranslation();
  const id = useNewRecordId();
  const mutation = useCreateBid();
  return (
    <ConfirmSheet
      title={t('bids.sheet.title')}
      confirmLabel={t('bids.sheet.submit')}
      mutation={mutation}
      onConfirm={() =>
        mutation.mutate({ id, shiftId: shift.id, note }, { onSuccess: onClose })
      }
      onClose={onClose}
    >
      <ShiftCard shift={shift} accent="violet">
        <Divider />
        <BiddingSummary shift={shift} />
        <RankCriterionRow />
        <NoteInset text={shift.notes} />
      </ShiftCard>
      <TextField
        isOptional
        multiline
        label={t('common.fields.note')}
        placeholder={t('bids.sheet.notePlaceholder')}
        hint={t('bids.sheet.noteHint')}
        maxLength={500}
        value={note}
        onChange={onChangeNote}
      />
    </ConfirmSheet>
  );
}
