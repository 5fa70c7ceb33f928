import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMember, useOrganization } from '@/contexts/MemberContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { usePreferences } from '@/hooks/resources/usePreferences';
import { useGlobalApiQuery } from '@/hooks/useApiQuery';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useUnitPositionText } from '@/hooks/useRecordName';
import { unwrapResponse } from '@/services/api/client';
import { loadAllPages } from '@/services/api/pages';
import type { ReminderOffset, Shift } from '@/services/api/schema';
import { planReminders, type ReminderOverrides } from '@/services/reminders';
import { addDays, type CalendarDate, toQueryRange } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { useIsForeground } from './useIsForeground';
import { useNotificationPermission } from './useNotificationPermission';
import { useStoredValue } from './useStoredValue';

/** Twice the reminder window, so that a phone that stays offline can still fill it. */
const cachedDayCount = 28;
const maxOverrideCount = 200;

/** Whether the `reminder` category is on, or who turned it off. */
export function useReminderAvailability():
  'on' | 'offForMember' | 'offForOrganization' {
  const { allowedNotifyCategories } = useOrganization();
  const { data: preferences } = usePreferences();
  if (!allowedNotifyCategories.includes('reminder'))
    return 'offForOrganization';
  return preferences?.categories.reminder === false ? 'offForMember' : 'on';
}

/** The member's per-shift offsets. They stay on this phone, so they can be set offline. */
export function useReminderOverrides(): {
  overrides: ReminderOverrides | undefined;
  saveOverride: (
    shiftId: string,
    offsetMin: ReminderOffset | null,
  ) => Promise<void>;
} {
  const [overrides, saveOverrides] = useStoredValue<ReminderOverrides>(
    `reminderOverrides:${useCurrentMember().id}`,
    {},
  );
  return {
    overrides,
    saveOverride(shiftId, offsetMin) {
      const entries = Object.entries(overrides ?? {}).filter(
        ([id]) => id !== shiftId,
      );
      if (offsetMin !== null) entries.push([shiftId, offsetMin]);
      return saveOverrides(
        Object.fromEntries(entries.slice(-maxOverrideCount)),
      );
    },
  };
}

/** Always subscribed, so it is one small request that only the member's own shifts make stale. */
function useReminderShifts(today: CalendarDate): Shift[] | undefined {
  const assigneeId = useCurrentMember().id;
  const range = toQueryRange(
    { startDate: today, endDate: addDays(today, cachedDayCount) },
    useOrganization().timeZone,
  );
  return useGlobalApiQuery({
    queryKey: ['reminderShifts'],
    topics: ['member_shifts'],
    isPersisted: true,
    load: (api) =>
      loadAllPages((cursor) =>
        unwrapResponse(
          api.GET('/shifts', {
            params: { query: { ...range, assigneeId, cursor } },
          }),
        ),
      ),
  }).data;
}

/** Rebuilds the phone's reminders when anything that they depend on changes, and on each return to the foreground. */
export function useReminderScheduling(): void {
  const { t } = useTranslation();
  const { reminders: scheduler } = useServices();
  const showToast = useShowToast();
  const formatter = useFormatter();
  const formatUnitPosition = useUnitPositionText();
  const today = useToday();
  const isForeground = useIsForeground();
  const shifts = useReminderShifts(today);
  const defaultOffsetMin = usePreferences().data?.reminderOffsetMin;
  const { overrides } = useReminderOverrides();
  const { permission } = useNotificationPermission();
  const availability = useReminderAvailability();

  useEffect(() => {
    // Until everything has loaded, the reminders of the previous run stay.
    if (!shifts || !overrides || !permission || defaultOffsetMin === undefined)
      return;
    const isEnabled = availability === 'on' && permission === 'granted';
    const reminders = planReminders(
      isEnabled ? shifts : [],
      { defaultOffsetMin, overrides },
      Date.now(),
    ).map(({ shift, fireAt }) => ({
      shiftId: shift.id,
      fireAt,
      title: t('settings.reminder.notificationTitle', {
        time: formatter.formatTime(shift.start),
      }),
      body: joinDetails(
        formatter.formatDateOf(shift.start),
        formatUnitPosition(shift),
      ),
    }));
    scheduler
      .replaceAll(reminders)
      .catch(() => showToast('failure', t('settings.reminder.failed')));
  }, [
    shifts,
    overrides,
    permission,
    defaultOffsetMin,
    availability,
    today,
    isForeground,
    scheduler,
    formatter,
    formatUnitPosition,
    showToast,
    t,
  ]);
}
