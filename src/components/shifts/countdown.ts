import type { Formatter } from '@/utils/formatter';

const maxExactMinutes = 48 * 60;

/** Formats the time until a shift starts or ends: to the minute within two days, else in days. */
export function formatCountdown(formatter: Formatter, minutes: number): string {
  return minutes < maxExactMinutes
    ? formatter.formatDuration(Math.max(minutes, 1))
    : formatter.formatApproximateDuration(minutes);
}
