import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice } from '@/components/common';
import { useAcknowledgeShift } from '@/hooks/resources/useVacancy';
import { useFormatter } from '@/hooks/useFormatter';
import type { Shift } from '@/services/api/schema';

/** Asks the assignee to acknowledge a mandatory assignment, and tells approvers whether they have. */
export function MandatoryNotice({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const mutation = useAcknowledgeShift(shift.id);
  if (shift.assignmentKind !== 'mandatory' || shift.status !== 'published')
    return null;

  if (shift.acknowledgedAt) {
    const time = formatter.formatDateTime(shift.acknowledgedAt);
    return (
      <Notice tone="green" text={t('vacancy.acknowledgement.done', { time })} />
    );
  }
  if (shift.allowedActions.includes('acknowledge'))
    return (
      <Column>
        <Notice tone="amber" text={t('vacancy.acknowledgement.request')} />
        <Button
          icon="check"
          label={t('vacancy.acknowledgement.action')}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate()}
        />
      </Column>
    );
  return (
    shift.allowedActions.includes('view_history') && (
      <Notice
        tone="amber"
        icon="clock"
        text={t('vacancy.acknowledgement.pending', {
          name: shift.assigneeName,
        })}
      />
    )
  );
}
