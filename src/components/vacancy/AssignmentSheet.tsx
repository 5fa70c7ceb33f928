import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AwardSheet } from '@/components/bids/AwardSheet';
import { useAssignShift } from '@/hooks/resources/useVacancy';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import type {
  Shift,
  VacancyAssignmentKind,
  VacancyCandidate,
} from '@/services/api/schema';

interface AssignmentSheetProps {
  shift: Shift;
  candidate: VacancyCandidate;
  kind: VacancyAssignmentKind;
  onClose: () => void;
}

export function AssignmentSheet({
  shift,
  candidate,
  kind,
  onClose,
}: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const id = useNewRecordId();
  const mutation = useAssignShift(shift.id);
  return (
    <AwardSheet
      title={t(`vacancy.${kind}.title`, { name: candidate.memberName })}
      message={t(`vacancy.${kind}.message`)}
      confirmLabel={t(`vacancy.${kind}.action`)}
      shift={shift}
      warnings={candidate.warnings}
      outOfOrderText={
        candidate.isOutOfOrder ? t(`vacancy.${kind}.outOfOrder`) : undefined
      }
      mutation={mutation}
      onConfirm={(reason) =>
        mutation.mutate(
          { id, memberId: candidate.memberId, kind, reason },
          { onSuccess: onClose },
        )
      }
      onClose={onClose}
    />
  );
}
