import type {
  MemberRef,
  Organization,
  Shift,
  ShiftInput,
  ShiftPatch,
  ShiftSeriesInput,
} from '@/services/api/schema';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getDate,
  getTimeOfDay,
  type Interval,
  type TimeOfDay,
  toInstant,
  toInterval,
} from '@/utils/dates';

export interface ShiftFormValues {
  status: 'published' | 'open' | 'draft';
  unitId: string;
  positionId: string;
  date: CalendarDate;
  startTime: TimeOfDay;
  endTime: TimeOfDay;
  /** Days from the first occurrence of `endTime` to the end of the shift. */
  extraDayCount: number;
  assignee: MemberRef | null;
  count: number;
  bidCloseDate: CalendarDate | null;
  bidCloseTime: TimeOfDay;
  isRepeating: boolean;
  /** 0 is Sunday. */
  weekdays: number[];
  repeatEndDate: CalendarDate;
  notes: string;
  /** Why a stored shift is edited, for the audit log. */
  reason: string;
}

const singleShiftValues = { count: 1, isRepeating: false, weekdays: [] };
const defaultBidCloseTime = '17:00';

export function buildNewShiftValues(
  { units, positions }: Organization,
  date: CalendarDate,
  isOpen = false,
): ShiftFormValues {
  return {
    ...singleShiftValues,
    status: isOpen ? 'open' : 'published',
    unitId: getOnlyActiveId(units),
    positionId: getOnlyActiveId(positions),
    date,
    startTime: '07:00',
    endTime: '19:00',
    extraDayCount: 0,
    assignee: null,
    bidCloseDate: null,
    bidCloseTime: defaultBidCloseTime,
    repeatEndDate: date,
    notes: '',
    reason: '',
  };
}

function getOnlyActiveId(records: { id: string; archived: boolean }[]): string {
  const [first, second] = records.filter((record) => !record.archived);
  return first && !second ? first.id : '';
}

export function toFormValues(shift: Shift, timeZone: string): ShiftFormValues {
  const { status, assigneeId, assigneeName, bidCloseAt } = shift;
  const date = getDate(shift.start, timeZone);
  const startTime = getTimeOfDay(shift.start, timeZone);
  const endTime = getTimeOfDay(shift.end, timeZone);
  const firstEnd = toInterval(date, startTime, endTime, timeZone).end;
  return {
    ...singleShiftValues,
    status: status === 'cancelled' ? 'draft' : status,
    unitId: shift.unitId,
    positionId: shift.positionId,
    date,
    startTime,
    endTime,
    extraDayCount: countDaysBetween(
      getDate(firstEnd, timeZone),
      getDate(shift.end, timeZone),
    ),
    assignee:
      assigneeId && assigneeName
        ? { id: assigneeId, displayName: assigneeName }
        : null,
    bidCloseDate:
      bidCloseAt && !assigneeId ? getDate(bidCloseAt, timeZone) : null,
    bidCloseTime: bidCloseAt
      ? getTimeOfDay(bidCloseAt, timeZone)
      : defaultBidCloseTime,
    repeatEndDate: date,
    notes: shift.notes,
    reason: '',
  };
}

export function getShiftInterval(
  { date, startTime, endTime, extraDayCount }: ShiftFormValues,
  timeZone: string,
): Interval {
  const { start, end } = toInterval(date, startTime, endTime, timeZone);
  const endDate = addDays(getDate(end, timeZone), extraDayCount);
  return { start, end: toInstant(endDate, endTime, timeZone) };
}

/** Reports whether the shift is open, or is a draft that will open when it is published. */
export function isForBids({ status, assignee }: ShiftFormValues): boolean {
  return status === 'open' || (status === 'draft' && !assignee);
}

function toShiftInput(values: ShiftFormValues, timeZone: string): ShiftInput {
  const { status, unitId, positionId, bidCloseDate, bidCloseTime } = values;
  return {
    ...getShiftInterval(values, timeZone),
    status,
    unitId,
    positionId,
    assigneeId: isForBids(values) ? null : values.assignee?.id,
    bidCloseAt:
      isForBids(values) && bidCloseDate
        ? toInstant(bidCloseDate, bidCloseTime, timeZone)
        : null,
    notes: values.notes.trim(),
  };
}

export function toSeriesInput(
  values: ShiftFormValues,
  timeZone: string,
  shiftId?: string,
): ShiftSeriesInput {
  return {
    shift: { ...toShiftInput(values, timeZone), id: shiftId },
    count: isForBids(values) ? values.count : 1,
    repetition: values.isRepeating
      ? { weekdays: values.weekdays, endDate: values.repeatEndDate }
      : undefined,
  };
}

/** Returns only the fields that the user changed, so that the edit keeps what someone else changed meanwhile. */
export function toShiftPatch(
  initialValues: ShiftFormValues,
  values: ShiftFormValues,
  timeZone: string,
): ShiftPatch {
  const initialInput: Record<string, unknown> = toShiftInput(
    initialValues,
    timeZone,
  );
  const changedFields = Object.entries(toShiftInput(values, timeZone)).filter(
    ([name, value]) => value !== initialInput[name],
  );
  return {
    ...Object.fromEntries(changedFields),
    reason: values.reason || undefined,
  };
}
