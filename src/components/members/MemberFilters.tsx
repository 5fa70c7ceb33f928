import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, FilterChip } from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import type { MemberFilter } from '@/hooks/resources/useMemberList';

interface MemberFiltersProps {
  filter: MemberFilter;
  onChange: (filter: MemberFilter) => void;
}

export function MemberFilters({
  filter,
  onChange,
}: MemberFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { units, positions } = useOrganization();
  return (
    <ChipRow>
      <FilterChip
        label={t('common.fields.unit')}
        allLabel={t('common.fields.allUnits')}
        records={units}
        value={filter.unitId ?? null}
        onChange={(id) => onChange({ ...filter, unitId: id ?? undefined })}
      />
      <FilterChip
        label={t('common.fields.position')}
        allLabel={t('common.fields.allPositions')}
        records={positions}
        value={filter.positionId ?? null}
        onChange={(id) => onChange({ ...filter, positionId: id ?? undefined })}
      />
      <Chip
        role="checkbox"
        label={t('members.filters.inactive')}
        isSelected={!filter.active}
        onPress={() => onChange({ ...filter, active: !filter.active })}
      />
      {(['supervisor', 'admin'] as const).map((role) => (
        <Chip
          key={role}
          role="checkbox"
          label={t(`members.filters.${role}`)}
          isSelected={filter.role === role}
          onPress={() =>
            onChange({
              ...filter,
              role: filter.role === role ? undefined : role,
            })
          }
        />
      ))}
    </ChipRow>
  );
}
