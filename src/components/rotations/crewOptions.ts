import type { TFunction } from 'i18next';
import type { Option } from '@/components/common';
import type { Crew } from '@/services/api/schema';

export function toCrewOptions(crews: Crew[], t: TFunction): Option<string>[] {
  return crews.map(({ id, name }) => ({
    value: id,
    label: t('rotations.crewName', { name }),
  }));
}
