import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  DateRangeSheet,
  OptionSheet,
} from '@/components/common';
import { MemberPickerSheet } from '@/components/members/MemberPicker';
import type { AuditFilter } from '@/hooks/resources/useAuditLog';
import { useMember } from '@/hooks/resources/useMembers';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import type { AuditKind } from '@/services/api/schema';

interface AuditFiltersProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

interface ClearableChipProps {
  label: string;
  /** Absent while the filter is not set. */
  valueText?: string;
  onPress: () => void;
  onClear: () => void;
}

const kinds: AuditKind[] = [
  'shift',
  'bid',
  'swap',
  'time_off',
  'timecard',
  'payroll',
  'member',
  'communication',
  'setting',
];

export function AuditFilters({
  filter,
  onChange,
}: AuditFiltersProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<keyof AuditFilter | null>(null);
  const { memberId, kind, dates } = filter;
  const closeSheet = (): void => setOpenSheet(null);
  const getChipProps = (name: keyof AuditFilter): ClearableChipProps => ({
    label: t(`audit.filters.${name}`),
    onPress: () => setOpenSheet(name),
    onClear: () => onChange({ ...filter, [name]: undefined }),
  });

  return (
    <>
      <ChipRow>
        {memberId ? (
          <MemberChip {...getChipProps('memberId')} memberId={memberId} />
        ) : (
          <ClearableChip {...getChipProps('memberId')} />
        )}
        <Chip
          role="button"
          label={t(kind ? `audit.kinds.${kind}` : 'audit.filters.kind')}
          isSelected={!!kind}
          onPress={() => setOpenSheet('kind')}
        />
        <ClearableChip
          {...getChipProps('dates')}
          valueText={dates && formatter.formatDateRange(dates)}
        />
      </ChipRow>
      {openSheet === 'memberId' && (
        <MemberPickerSheet
          title={t('audit.filters.memberId')}
          filter={{}}
          value={[]}
          onChange={([member]) => onChange({ ...filter, memberId: member?.id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'kind' && (
        <OptionSheet
          title={t('audit.filters.kind')}
          options={[
            { value: undefined, label: t('audit.filters.allKinds') },
            ...kinds.map((value) => ({
              value,
              label: t(`audit.kinds.${value}`),
            })),
          ]}
          selectedValues={[kind]}
          onSelect={(value) => onChange({ ...filter, kind: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'dates' && (
        <DateRangeSheet
          title={t('audit.filters.datesTitle')}
          maxDate={today}
          value={dates ?? null}
          onChange={(value) => onChange({ ...filter, dates: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function MemberChip({
  memberId,
  ...chip
}: ClearableChipProps & { memberId: string }): ReactNode {
  const member = useMember(memberId).data;
  return (
    <ClearableChip {...chip} valueText={member?.displayName ?? chip.label} />
  );
}

function ClearableChip({
  label,
  valueText,
  onPress,
  onClear,
}: ClearableChipProps): ReactNode {
  const { t } = useTranslation();
  if (valueText === undefined)
    return <Chip role="button" label={label} onPress={onPress} />;
  return (
    <Chip
      isSelected
      role="button"
      label={valueText}
      clearLabel={t('audit.filters.clear', { label: valueText })}
      onPress={onClear}
    />
  );
}
