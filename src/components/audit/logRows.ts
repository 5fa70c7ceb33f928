import type { AuditEntry } from '@/services/api/schema';
import { type CalendarDate, getDate } from '@/utils/dates';

export interface LogRow {
  entry: AuditEntry;
  date: CalendarDate;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Marks where each of the organization's days starts and ends in `entries`, which are in time order. */
export function buildLogRows(
  entries: AuditEntry[],
  timeZone: string,
): LogRow[] {
  const rows = entries.map((entry) => ({
    entry,
    date: getDate(entry.createdAt, timeZone),
  }));
  return rows.map((row, index) => ({
    ...row,
    isFirstOfDay: rows[index - 1]?.date !== row.date,
    isLastOfDay: rows[index + 1]?.date !== row.date,
  }));
}
