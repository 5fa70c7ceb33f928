import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Column,
  type EmptyStateProps,
  ListGroup,
  ListRow,
  QueryList,
  Screen,
  SearchField,
  SectionHeader,
  TimeZoneNote,
  useNoResultsState,
} from '@/components/common';
import { WeekStrip } from '@/components/schedule/WeekStrip';
import { buildSickCallRows } from '@/components/timeOff/sickCallRows';
import { useOrganizationSchedule } from '@/hooks/resources/useSchedule';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow, useToday } from '@/hooks/useNow';
import { useUnitPositionText } from '@/hooks/useRecordName';
import { useSearch } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/types';
import type { Shift } from '@/services/api/schema';
import { spacing } from '@/theme';
import { capitalize, joinDetails } from '@/utils/text';

/** Finds the shift of a member who calls in, and opens Record absence for it. */
export function SickCallScreen({
  navigation,
}: ScreenProps<'SickCall'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [date, setDate] = useState(useToday());
  const search = useSearch();
  const schedule = useOrganizationSchedule(date);
  const rows =
    schedule.data &&
    buildSickCallRows(schedule.data.shifts, search.term ?? '', now);
  const noResultsState: EmptyStateProps = {
    ...useNoResultsState(),
    message: t('timeOff.sickCall.noResultsHint'),
  };
  const noShiftsState: EmptyStateProps = {
    icon: 'users',
    title: t('schedule.organization.nobody'),
    message: t('timeOff.sickCall.emptyHint'),
  };

  return (
    <Screen
      title={t('timeOff.sickCall.title')}
      subtitle={t('timeOff.sickCall.subtitle')}
    >
      <WeekStrip selectedDate={date} onSelect={setDate} />
      <Column style={styles.controls}>
        <SearchField label={t('vacancy.search')} {...search.field} />
        <TimeZoneNote />
      </Column>
      <QueryList
        query={schedule}
        items={rows}
        gap={8}
        getKey={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={(row) =>
          typeof row === 'string' ? (
            <SectionHeader title={t(`timeOff.sickCall.phases.${row}`)} />
          ) : (
            <ShiftRow
              shift={row}
              onPress={() =>
                navigation.navigate('RecordAbsence', { shiftId: row.id })
              }
            />
          )
        }
        empty={search.term ? noResultsState : noShiftsState}
      />
    </Screen>
  );
}

function ShiftRow({
  shift,
  onPress,
}: {
  shift: Shift;
  onPress: () => void;
}): ReactNode {
  const formatter = useFormatter();
  const formatUnitPosition = useUnitPositionText();
  const name = shift.assigneeName ?? '';
  const timeText = joinDetails(
    capitalize(formatter.formatDateOf(shift.start, 'weekday')),
    formatter.formatTimeRange(shift.start, shift.end),
  );
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={`${timeText}\n${formatUnitPosition(shift)}`}
        trailing={null}
        onPress={onPress}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.gutter,
    paddingTop: 12,
    paddingBottom: 4,
  },
});
