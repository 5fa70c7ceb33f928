import { useCurrentMember, useOrganization } from '@/contexts/MemberContext';
import type { Unit } from '@/services/api/schema';

/** The units that an approver's overviews show: all for an admin, their own for a supervisor. */
export function useManagedUnits(): Unit[] {
  const { role, unitIds } = useCurrentMember();
  return useOrganization().units.filter(
    (unit) => !unit.archived && (role === 'admin' || unitIds.includes(unit.id)),
  );
}
