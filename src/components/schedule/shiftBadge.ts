import type { TFunction } from 'i18next';
import type { BadgeProps } from '@/components/common';
import type { AssignmentKind, Shift } from '@/services/api/schema';
import type { ToneName } from '@/theme';

export const assignmentTones: Record<AssignmentKind, ToneName> = {
  scheduled: 'blue',
  swap: 'blue',
  cover: 'blue',
  awarded: 'violet',
  volunteer: 'violet',
  mandatory: 'red',
};

/** Returns what sets a published shift apart from an ordinary scheduled one. */
export function getAssignmentBadge(
  { allowedActions, assignmentKind, pendingSwap }: Shift,
  t: TFunction,
): BadgeProps | undefined {
  if (allowedActions.includes('acknowledge'))
    return {
      label: t('schedule.assignmentKinds.mandatory'),
      tone: 'red',
      icon: 'alert-circle',
    };
  if (pendingSwap)
    return {
      label: t(`schedule.pendingSwap.${pendingSwap.type}`),
      tone: 'amber',
      icon: 'repeat',
    };
  if (assignmentKind === 'scheduled') return undefined;
  return {
    label: t(`schedule.assignmentKinds.${assignmentKind}`),
    tone: assignmentTones[assignmentKind],
  };
}
