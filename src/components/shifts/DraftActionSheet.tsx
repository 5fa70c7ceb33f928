import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Inset, MetaRow } from '@/components/common';
import { type DraftAction, useDraftAction } from '@/hooks/useDrafts';
import type { Shift } from '@/services/api/schema';

interface DraftActionSheetProps {
  action: DraftAction;
  drafts: Shift[];
  onClose: () => void;
  onDone?: () => void;
}

/** Confirms publishing or discarding drafts. */
export function DraftActionSheet({
  action,
  drafts,
  onClose,
  onDone,
}: DraftActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useDraftAction(action);
  const assignedCount = drafts.filter((draft) => draft.assigneeId).length;
  const unassignedCount = drafts.length - assignedCount;

  function handleSuccess(): void {
    onClose();
    onDone?.();
  }

  return (
    <ConfirmSheet
      isDestructive={action === 'discard'}
      title={t(`schedule.drafts.${action}.title`, { count: drafts.length })}
      message={t(`schedule.drafts.${action}.message`)}
      confirmLabel={t(`schedule.drafts.${action}.label`)}
      mutation={mutation}
      onConfirm={() =>
        mutation.mutate(
          drafts.map(({ id }) => id),
          { onSuccess: handleSuccess },
        )
      }
      onClose={onClose}
    >
      {action === 'publish' && (
        <Inset>
          {assignedCount > 0 && (
            <MetaRow
              icon="user-check"
              color="gray"
              text={t('schedule.drafts.assignedCount', {
                count: assignedCount,
              })}
            />
          )}
          {unassignedCount > 0 && (
            <MetaRow
              icon="plus-square"
              color="gray"
              text={t('schedule.drafts.unassignedCount', {
                count: unassignedCount,
              })}
            />
          )}
        </Inset>
      )}
    </ConfirmSheet>
  );
}
