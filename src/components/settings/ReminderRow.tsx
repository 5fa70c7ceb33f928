import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '@/components/common';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import {
  useReminderAvailability,
  useReminderOverrides,
} from '@/hooks/device/useReminders';
import { usePreferences } from '@/hooks/resources/usePreferences';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import type { Shift } from '@/services/api/schema';
import { planReminder } from '@/services/reminders';
import { ReminderSheet } from './ReminderSheet';

/** "Set reminder" for one of the member's own future shifts. It is a row of a `ListGroup`. */
export function ReminderRow({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const availability = useReminderAvailability();
  const { permission } = useNotificationPermission();
  const defaultOffsetMin = usePreferences().data?.reminderOffsetMin;
  const { overrides } = useReminderOverrides();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function describeReminder(): string {
    if (availability !== 'on') return t(`settings.reminder.${availability}`);
    if (!permission || !overrides || defaultOffsetMin === undefined) return '';
    if (permission !== 'granted') return t('settings.reminder.needsPermission');
    const { offsetMin, fireAt } = planReminder(shift, {
      defaultOffsetMin,
      overrides,
    });
    if (offsetMin === 0) return t('settings.reminder.none');
    return t(
      fireAt > now
        ? 'settings.reminder.summary'
        : 'settings.reminder.pastSummary',
      {
        offset: t(`settings.reminder.offsets.minutes${offsetMin}`),
        time: formatter.formatTime(fireAt),
      },
    );
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="bell" tone="amber" />}
        title={t('settings.reminder.set')}
        subtitle={describeReminder()}
        isDisabled={availability === 'offForOrganization'}
        onPress={() =>
          availability === 'on'
            ? setIsSheetOpen(true)
            : navigation.navigate('Settings')
        }
      />
      {isSheetOpen && (
        <ReminderSheet shift={shift} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
