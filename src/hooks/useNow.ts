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

/** Returns epoch milliseconds, rounded down to `resolution`, and re-renders when that value changes. */
export function useNow(
  resolution: keyof typeof resolutionsMs = 'minute',
): number {
  const stepMs = resolutionsMs[resolution];
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(Date.now() / stepMs) * stepMs,
  );
}

/** Returns the organization's current date, and re-renders at its midnight. */
export function useToday(): CalendarDate {
  const { timeZone } = useFormatter().options;
  return useSyncExternalStore(subscribeToTicks, () =>
    getDate(Date.now(), timeZone),
  );
}
