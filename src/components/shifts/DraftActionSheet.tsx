import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Inset, MetaRow } from '@/components/common';
import { type DraftAction, useDraftAction } from '@/hooks/resources/useDrafts';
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
  const publishable = drafts.filter((draft) =>
    draft.allowedActions.includes('publish'),
  );
  // With no publishable draft all are sent, so that the refusal names a conflict.
  const targets =
    action === 'publish' && publishable.length > 0 ? publishable : drafts;
  const assignedCount = targets.filter((draft) => draft.assigneeId).length;
  const outcomes = [
    { name: 'assignedCount', icon: 'user-check', count: assignedCount },
    {
      name: 'unassignedCount',
      icon: 'plus-square',
      count: targets.length - assignedCount,
    },
    {
      name: 'blockedCount',
      icon: 'alert-circle',
      count: drafts.length - targets.length,
    },
  ] as const;

  function handleSuccess(): void {
    onClose();
    onDone?.();
  }

  return (
    <ConfirmSheet
      isDestructive={action === 'discard'}
      title={t(`schedule.drafts.${action}.title`, { count: targets.length })}
      message={t(`schedule.drafts.${action}.message`)}
      confirmLabel={t(`schedule.drafts.${action}.label`)}
      mutation={mutation}
      onConfirm={() =>
        mutation.mutate(
          targets.map(({ id }) => id),
          { onSuccess: handleSuccess },
        )
      }
      onClose={onClose}
    >
      {action === 'publish' && (
        <Inset>
          {outcomes
            .filter(({ count }) => count > 0)
            .map(({ name, icon, count }) => (
              <MetaRow
                key={name}
                icon={icon}
                color="gray"
                text={t(`schedule.drafts.${name}`, { count })}
              />
            ))}
        </Inset>
      )}
    </ConfirmSheet>
  );
}
