import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, SegmentedControl, TopTabs } from '@/components/common';
import { MessagesButton } from '@/components/messages/MessagesButton';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { Agenda } from '@/components/schedule/Agenda';
import { MonthView } from '@/components/schedule/MonthView';
import { OrganizationSchedule } from '@/components/schedule/OrganizationSchedule';
import { useCurrentMember, useOrganization } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import type { TabScreenProps } from '@/navigation/types';
import type { CalendarDate } from '@/utils/dates';
import type { ScheduleFilter } from '@/utils/organizationRows';

export function ScheduleScreen({
  navigation,
  route,
}: TabScreenProps<'Schedule'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const organization = useOrganization();
  const isAdmin = useCurrentMember().role === 'admin';
  const today = useToday();
  const { view = 'mine', date = today } = route.params ?? {};
  const [layout, setLayout] = useState<'agenda' | 'month'>('agenda');
  const [filter, setFilter] = useState<ScheduleFilter>({
    unitId: null,
    positionId: null,
  });
  const MySchedule = layout === 'agenda' ? Agenda : MonthView;

  /** Today is stored as no date, so that the view follows the calendar past midnight. */
  function selectDate(nextDate: CalendarDate): void {
    navigation.setParams({ date: nextDate === today ? undefined : nextDate });
  }

  const addShiftButton = isAdmin && view === 'organization' && (
    <Button
      icon="plus"
      label={t('schedule.organization.addShift', {
        date: formatter.formatDate(date, 'monthDay'),
      })}
      onPress={() => navigation.navigate('ShiftForm', { date })}
    />
  );

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.schedule')}
      subtitle={organization.name}
      actions={
        <>
          <NotificationsButton />
          <MessagesButton />
        </>
      }
      footer={addShiftButton}
    >
      <TopTabs
        tabs={[
          { value: 'mine', label: t('schedule.mySchedule') },
          { value: 'organization', label: t('schedule.orgSchedule') },
        ]}
        value={view}
        onChange={(nextView) => navigation.setParams({ view: nextView })}
      />
      {view === 'mine' ? (
        <MySchedule
          viewSwitch={
            <SegmentedControl<typeof layout>
              options={[
                { value: 'agenda', label: t('schedule.agenda') },
                { value: 'month', label: t('schedule.month.label') },
              ]}
              value={layout}
              onChange={setLayout}
            />
          }
        />
      ) : (
        <OrganizationSchedule
          date={date}
          onDateChange={selectDate}
          filter={filter}
          onFilterChange={setFilter}
        />
      )}
    </Screen>
  );
}
