import { useRecordName } from '@/hooks/useRecordName';
import type { Member } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';

/** Returns the function that names a member's first position and first unit. */
export function useMemberSummary(): (
  member: Pick<Member, 'positionIds' | 'unitIds'>,
) => string {
  const getRecordName = useRecordName();
  return ({ positionIds, unitIds }) =>
    joinDetails(getRecordName(positionIds[0]), getRecordName(unitIds[0]));
}
