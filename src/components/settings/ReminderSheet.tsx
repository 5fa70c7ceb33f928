import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, Sheet } from '@/components/common';
import { NotificationSetupNotice } from '@/components/notifications/NotificationSetupNotice';
import { useShowToast } from '@/contexts/ToastContext';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import { useReminderOverrides } from '@/hooks/device/useReminders';
import { usePreferences } from '@/hooks/resources/usePreferences';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import type { ReminderOffset, Shift } from '@/services/api/schema';
import { getFireTime, reminderOffsets } from '@/services/reminders';

interface ReminderSheetProps {
  shift: Shift;
  onClose: () => void;
}

export function ReminderSheet({
  shift,
  onClose,
}: ReminderSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const now = useNow();
  const { requestPermission } = useNotificationPermission();
  const { data: preferences } = usePreferences();
  const { overrides, saveOverride } = useReminderOverrides();
  const selectedOffsetMin = overrides?.[shift.id] ?? null;

  async function selectOffset(offsetMin: ReminderOffset | null): Promise<void> {
    try {
      await saveOverride(shift.id, offsetMin);
      if (offsetMin !== 0) await requestPermission();
      onClose();
      showToast('success', t('settings.reminder.saved'));
    } catch {
      showToast('failure', t('settings.reminder.failed'));
    }
  }

  function renderOffset(offsetMin: ReminderOffset): ReactNode {
    const fireAt = getFireTime(shift, offsetMin);
    const hasPassed = offsetMin > 0 && fireAt <= now;
    const subtitle = hasPassed
      ? t('settings.reminder.passed')
      : t('settings.reminder.atTime', { time: formatter.formatTime(fireAt) });
    return (
      <ListRow
        key={offsetMin}
        title={t(`settings.reminder.offsets.minutes${offsetMin}`)}
        subtitle={offsetMin === 0 ? t('settings.reminder.none') : subtitle}
        isDisabled={hasPassed}
        selection={{
          role: 'radio',
          isSelected: selectedOffsetMin === offsetMin,
        }}
        onPress={() => selectOffset(offsetMin)}
      />
    );
  }

  return (
    <Sheet title={t('settings.reminder.sheetTitle')} onClose={onClose}>
      <NotificationSetupNotice />
      <Column gap={0}>
        <ListRow
          title={t('settings.reminder.useDefault')}
          subtitle={
            preferences &&
            t(
              `settings.reminder.offsets.minutes${preferences.reminderOffsetMin}`,
            )
          }
          selection={{ role: 'radio', isSelected: selectedOffsetMin === null }}
          onPress={() => selectOffset(null)}
        />
        {reminderOffsets.map(renderOffset)}
      </Column>
    </Sheet>
  );
}
