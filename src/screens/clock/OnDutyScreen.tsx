import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countOnDuty } from '@/components/clock/onDutyCount';
import { OnDutyRow } from '@/components/clock/OnDutyRow';
import {
  Badge,
  Chip,
  ChipRow,
  QueryList,
  Screen,
  SectionHeader,
  StatCards,
  TimeZoneNote,
} from '@/components/common';
import { useOnDuty } from '@/hooks/resources/useOnDuty';
import { useManagedUnits } from '@/hooks/useManagedUnits';
import type { DutyStatus, OnDutyMember } from '@/services/api/schema';

/** Whoever needs the approver's attention comes first. */
const statusOrder: DutyStatus[] = [
  'absent',
  'late',
  'missing_out',
  'due',
  'clocked_out',
  'clocked_in',
  'scheduled',
];

export function OnDutyScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOnDuty();
  const units = useManagedUnits();
  const [unitId, setUnitId] = useState<string | null>(null);
  const members =
    query.data?.members.filter(
      (member) => !unitId || member.shift?.unitId === unitId,
    ) ?? [];
  const listMembers = (status: DutyStatus): OnDutyMember[] =>
    members.filter((member) => member.status === status);
  const rows = statusOrder.flatMap((status) => {
    const group = listMembers(status);
    return group.length > 0 ? [status, ...group] : [];
  });

  const header = query.data && (
    <>
      <StatCards
        stats={[
          {
            label: t('clock.onDuty.working'),
            value: String(countOnDuty(members)),
            color: 'green',
          },
          {
            label: t('clock.onDuty.lateOrAbsent'),
            value: String(
              listMembers('late').length + listMembers('absent').length,
            ),
            color: 'amber',
          },
          {
            label: t('clock.onDuty.statuses.missing_out'),
            value: String(listMembers('missing_out').length),
            color: 'red',
          },
        ]}
      />
      {units.length > 1 && (
        <ChipRow>
          {[{ id: null, name: t('clock.onDuty.allUnits') }, ...units].map(
            ({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === unitId}
                onPress={() => setUnitId(id)}
              />
            ),
          )}
        </ChipRow>
      )}
      <TimeZoneNote />
    </>
  );

  return (
    <Screen title={t('clock.onDuty.title')}>
      <QueryList
        query={query}
        items={rows}
        header={header}
        getKey={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={(row) =>
          typeof row === 'string' ? (
            <SectionHeader
              title={t(`clock.onDuty.statuses.${row}`)}
              trailing={<Badge label={String(listMembers(row).length)} />}
            />
          ) : (
            <OnDutyRow member={row} />
          )
        }
        skeleton={{ blockHeights: [72] }}
        empty={{
          icon: 'users',
          title: t('clock.onDuty.emptyTitle'),
          message: t('clock.onDuty.emptyMessage'),
        }}
      />
    </Screen>
  );
}
