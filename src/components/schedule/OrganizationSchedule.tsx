import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type EmptyStateProps,
  QueryList,
  SectionHeader,
  TimeZoneNote,
} from '@/components/common';
import { StaffingBadge } from '@/components/coverage/StaffingBadge';
import { useCurrentMember, useOrganization } from '@/contexts/MemberContext';
import { useOrganizationSchedule } from '@/hooks/resources/useSchedule';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme';
import {
  buildOrganizationRows,
  type OrganizationRow,
} from '@/utils/organizationRows';
import { CardSegment } from './CardSegment';
import { DayControls, type DayControlsProps } from './DayControls';
import { EventEntryCard } from './EntryCard';

/** One day of published shifts, grouped by unit. The filters apply on the device, so they work offline. */
export function OrganizationSchedule(props: DayControlsProps): ReactNode {
  const { date, filter, onFilterChange } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const member = useCurrentMember();
  const organization = useOrganization();
  const schedule = useOrganizationSchedule(date);
  const rows = useMemo(
    () =>
      schedule.data &&
      buildOrganizationRows(schedule.data, {
        date,
        filter,
        member,
        organization,
      }),
    [schedule.data, date, filter, member, organization],
  );

  const empty: EmptyStateProps = schedule.data?.shifts.length
    ? {
        icon: 'filter',
        tone: 'gray',
        title: t('schedule.organization.noMatches'),
        message: t('schedule.organization.noMatchesHint'),
        action: {
          label: t('schedule.organization.clearFilters'),
          onPress: () => onFilterChange({ unitId: null, positionId: null }),
        },
      }
    : {
        icon: 'users',
        title: t('schedule.organization.nobody'),
        message: t('schedule.organization.emptyHint', {
          date: formatter.formatDate(date),
        }),
      };

  function renderRow(row: OrganizationRow): ReactNode {
    if ('isFirst' in row) return <CardSegment row={row} date={date} />;
    return (
      <View style={styles.standaloneRow}>
        {row.kind === 'event' && <EventEntryCard event={row.event} />}
        {row.kind === 'unitHeader' && (
          <SectionHeader
            title={row.unit.name}
            trailing={<StaffingBadge unitId={row.unit.id} date={date} />}
          />
        )}
        {row.kind === 'timeOffHeader' && (
          <SectionHeader title={t('schedule.organization.whoIsOff')} />
        )}
      </View>
    );
  }

  return (
    <>
      <DayControls {...props} />
      <View style={styles.timeZoneNote}>
        <TimeZoneNote />
      </View>
      <QueryList
        query={schedule}
        items={rows}
        getKey={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        empty={empty}
        gap={0}
      />
    </>
  );
}

const styles = StyleSheet.create({
  standaloneRow: { paddingBottom: spacing.cardGap },
  timeZoneNote: { paddingHorizontal: spacing.gutter },
});
