import { use, useCallback } from 'react';
import { MemberContext } from '@/contexts/MemberContext';

/** Returns the function that names a unit, position or PTO type by its id. */
export function useRecordName(): (id: string | undefined) => string {
  const organization = use(MemberContext)?.organization;
  return useCallback(
    (id) => {
      if (!organization) return '';
      const records = [
        ...organization.positions,
        ...organization.ptoTypes,
        ...organization.units,
      ];
      return records.find((record) => record.id === id)?.name ?? '';
    },
    [organization],
  );
}
