import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  type EmptyStateProps,
  IconTile,
  ListGroup,
  ListRow,
  QueryList,
  Row,
  SectionHeader,
  TimeZoneNote,
} from '@/components/common';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { useAgenda } from '@/hooks/resources/useAgenda';
import { useToday } from '@/hooks/useNow';
import { useWeekTitle } from '@/hooks/useWeekTitle';
import type { Shift } from '@/services/api/schema';
import type { CalendarDate } from '@/utils/dates';
import {
  groupByWeek,
  listShifts,
  type ScheduleEntry,
  type Week,
} from '@/utils/scheduleEntries';
import { EntryCard } from './EntryCard';
import { NextShiftCard } from './NextShiftCard';
import { ShiftTotals } from './ShiftTotals';

type AgendaRow =
  ScheduleEntry | { kind: 'week'; key: string; week: Week<ScheduleEntry> };

/** The first week leaves out `nextShift`, whose card is directly above it. */
function listAgendaWeeks(
  entries: ScheduleEntry[],
  today: CalendarDate,
  nextShift?: Shift,
): Week<ScheduleEntry>[] {
  return groupByWeek(entries, ({ startDate }) =>
    startDate < today ? today : startDate,
  )
    .map((week, index) => ({
      ...week,
      items: week.items.filter(({ key }) => index > 0 || key !== nextShift?.id),
    }))
    .filter((week) => week.items.length > 0);
}

export function Agenda({ viewSwitch }: { viewSwitch: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getWeekTitle = useWeekTitle();
  const agenda = useAgenda();
  const entries = agenda.data ?? [];
  const [nextShift] = listShifts(entries);
  const [firstWeek, ...laterWeeks] = listAgendaWeeks(
    entries,
    useToday(),
    nextShift,
  );
  const rows: AgendaRow[] = [
    ...(firstWeek?.items ?? []),
    ...laterWeeks.flatMap((week): AgendaRow[] => [
      { kind: 'week', key: week.startDate, week },
      ...week.items,
    ]),
  ];

  const showOpenShifts = (): void =>
    navigation.navigate('Tabs', { screen: 'OpenShifts' });
  const empty: EmptyStateProps = {
    icon: 'calendar',
    title: t(
      nextShift ? 'schedule.empty.noLaterShifts' : 'schedule.empty.title',
    ),
    message: t('schedule.empty.message'),
    action: { label: t('schedule.empty.action'), onPress: showOpenShifts },
  };

  const header = agenda.data && (
    <>
      {nextShift && <NextShiftCard shift={nextShift} />}
      {nextShift && <NotificationPrompt />}
      {!nextShift && firstWeek && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="calendar" />}
            title={empty.title}
            subtitle={t('schedule.empty.action')}
            onPress={showOpenShifts}
          />
        </ListGroup>
      )}
      {entries.length > 0 && <TimeZoneNote />}
      <Row justify="space-between" gap={8}>
        <AppText role="heading" variant="section" maxFontSizeMultiplier={1.3}>
          {firstWeek ? getWeekTitle(firstWeek) : t('schedule.upcoming')}
        </AppText>
        {viewSwitch}
      </Row>
    </>
  );

  return (
    <QueryList
      query={agenda}
      items={rows}
      getKey={(row) => row.key}
      getItemType={(row) => row.kind}
      header={header}
      empty={empty}
      skeleton={{ blockHeights: [146] }}
      renderItem={(row) =>
        row.kind === 'week' ? (
          <SectionHeader
            title={getWeekTitle(row.week)}
            trailing={<ShiftTotals shifts={listShifts(row.week.items)} />}
          />
        ) : (
          <EntryCard entry={row} />
        )
      }
    />
  );
}
