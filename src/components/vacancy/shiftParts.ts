import { countMinutesBetween, type Interval } from '@/utils/dates';

/** Returns the starts of the parts after the first, for parts of about equal length in whole hours where they fit. */
export function buildEvenStarts(shift: Interval, partCount: number): string[] {
  const partMinutes = countMinutesBetween(shift.start, shift.end) / partCount;
  const stepMinutes = partMinutes >= 60 ? 60 : 1;
  return Array.from({ length: partCount - 1 }, (_, index) => {
    const offsetMinutes =
      Math.round(((index + 1) * partMinutes) / stepMinutes) * stepMinutes;
    return new Date(
      Date.parse(shift.start) + offsetMinutes * 60_000,
    ).toISOString();
  });
}

/** Returns every part of the shift, or null unless `starts` are in order and inside it. */
export function buildParts(
  shift: Interval,
  starts: string[],
): Interval[] | null {
  const parts = [shift.start, ...starts].map((start, index) => ({
    start,
    end: starts[index] ?? shift.end,
  }));
  return parts.every(({ start, end }) => countMinutesBetween(start, end) > 0)
    ? parts
    : null;
}
