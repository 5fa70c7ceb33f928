import type { OnDutyMember } from '@/services/api/schema';

/** Counts the members who are clocked in, and those on a shift that needs no punch. */
export function countOnDuty(members: OnDutyMember[]): number {
  return members.filter(
    ({ status }) => status === 'clocked_in' || status === 'scheduled',
  ).length;
}
