import type { ReminderOffset, Shift } from './api/schema';

/** Offsets that replace the default, by shift id. */
export type ReminderOverrides = Record<string, ReminderOffset>;

interface ReminderRules {
  defaultOffsetMin: ReminderOffset;
  overrides: ReminderOverrides;
}

interface PlannedReminder {
  shift: Shift;
  offsetMin: ReminderOffset;
  /** Epoch milliseconds. */
  fireAt: number;
}

export const reminderOffsets: ReminderOffset[] = [15, 30, 60, 120, 0];

const reminderWindowMs = 14 * 24 * 60 * 60_000;
/** iOS keeps 64 pending notifications. */
const maxReminderCount = 60;

export function getFireTime(shift: Shift, offsetMin: ReminderOffset): number {
  return Date.parse(shift.start) - offsetMin * 60_000;
}

export function planReminder(
  shift: Shift,
  { defaultOffsetMin, overrides }: ReminderRules,
): PlannedReminder {
  const offsetMin = overrides[shift.id] ?? defaultOffsetMin;
  return { shift, offsetMin, fireAt: getFireTime(shift, offsetMin) };
}

/** Returns the reminders still to come for the shifts that start within 14 days of `now`, earliest first. */
export function planReminders(
  shifts: Shift[],
  rules: ReminderRules,
  now: number,
): PlannedReminder[] {
  return shifts
    .filter((shift) => Date.parse(shift.start) <= now + reminderWindowMs)
    .map((shift) => planReminder(shift, rules))
    .filter(({ offsetMin, fireAt }) => offsetMin > 0 && fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, maxReminderCount);
}
