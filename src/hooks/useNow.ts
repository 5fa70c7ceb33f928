import { useSyncExternalStore } from 'react';
import { type CalendarDate, getDate } from '@/utils/dates';
import { useFormatter } from './useFormatter';

const resolutionsMs = { second: 1000, minute: 60_000 };

// One timer drives all time-dependent UI. It also catches up within a second of a return from the background.
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void): () => void {
  listeners.add(listener);
  if (listeners.size === 1)
    timer = setInterval(
      () => listeners.forEach((notify) => notify()),
      resolutionsMs.second,
    );
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

function getRoundedNow(resolution: keyof typeof resolutionsMs): number {
  const stepMs = resolutionsMs[resolution];
  return Math.floor(Date.now() / stepMs) * stepMs;
}

// Every subscriber reads the date on each tick and each render, so it is converted only once a minute.
let cachedToday = { now: 0, timeZone: '', date: '' };

function getToday(timeZone: string): CalendarDate {
  const now = getRoundedNow('minute');
  if (cachedToday.now !== now || cachedToday.timeZone !== timeZone)
    cachedToday = { now, timeZone, date: getDate(now, timeZone) };
  return cachedToday.date;
}

/** Returns epoch milliseconds, rounded down to `resolution`, and re-renders when that value changes. */
export function useNow(
  resolution: keyof typeof resolutionsMs = 'minute',
): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    getRoundedNow(resolution),
  );
}

/** Returns the organization's current date, and re-renders at its midnight. */
export function useToday(): CalendarDate {
  const { timeZone } = useFormatter().options;
  return useSyncExternalStore(subscribeToTicks, () => getToday(timeZone));
}
