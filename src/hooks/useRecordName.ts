import { use, useCallback } from 'react';
import { MemberContext } from '@/contexts/MemberContext';
import { joinDetails } from '@/utils/text';

/** Returns the function that names a unit, position or PTO type by its id. */
export function useRecordName(): (id: string | undefined) => string {
  const namesById = use(MemberContext)?.recordNamesById;
  return useCallback((id = '') => namesById?.get(id) ?? '', [namesById]);
}

/** Returns the function that formats a shift's unit and position: "Station 1 · Paramedic". */
export function useUnitPositionText(): (shift: {
  unitId: string;
  positionId: string;
}) => string {
  const getRecordName = useRecordName();
  return useCallback(
    ({ unitId, positionId }) =>
      joinDetails(getRecordName(unitId), getRecordName(positionId)),
    [getRecordName],
  );
}
