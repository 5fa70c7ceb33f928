import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListGroup, ListRow } from '@/components/common';
import { useServices } from '@/contexts/ServicesContext';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import { useReminderAvailability } from '@/hooks/device/useReminders';
import {
  usePreferences,
  useUpdatePreferences,
} from '@/hooks/resources/usePreferences';
import type { ReminderOffset } from '@/services/api/schema';
import { reminderOffsets } from '@/services/reminders';
import { ChoiceRow } from './ChoiceRow';

export function ShiftSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openExactAlarmSettings } = useServices().reminders;
  const { data: preferences } = usePreferences();
  const availability = useReminderAvailability();
  return (
    <ListGroup>
      {preferences && availability !== 'offForOrganization' && (
        <DefaultReminderRow
          offsetMin={preferences.reminderOffsetMin}
          isDisabled={availability === 'offForMember'}
        />
      )}
      {openExactAlarmSettings && availability === 'on' && (
        <ListRow
          leading={<IconTile icon="clock" tone="amber" />}
          title={t('settings.reminder.exactAlarms')}
          subtitle={t('settings.reminder.exactAlarmsHint')}
          onPress={openExactAlarmSettings}
        />
      )}
      <ListRow
        leading={<IconTile icon="calendar" tone="green" />}
        title={t('events.calendar.title')}
        subtitle={t('settings.calendarHint')}
        onPress={() => navigation.navigate('CalendarSubscription')}
      />
    </ListGroup>
  );
}

function DefaultReminderRow({
  offsetMin,
  isDisabled,
}: {
  offsetMin: ReminderOffset;
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { requestPermission } = useNotificationPermission();
  const update = useUpdatePreferences();
  const pendingOffsetMin = update.isPending
    ? update.variables.reminderOffsetMin
    : undefined;

  function changeOffset(reminderOffsetMin: ReminderOffset): void {
    update.mutate({ reminderOffsetMin });
    if (reminderOffsetMin !== 0) void requestPermission();
  }

  return (
    <ChoiceRow
      leading={<IconTile icon="bell" tone="amber" />}
      title={t('settings.reminder.default')}
      options={reminderOffsets.map((value) => ({
        value,
        label: t(`settings.reminder.offsets.minutes${value}`),
      }))}
      value={pendingOffsetMin ?? offsetMin}
      onChange={changeOffset}
      disabledReason={
        isDisabled ? t('settings.reminder.needsCategory') : undefined
      }
    />
  );
}
