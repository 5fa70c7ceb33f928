import type {
  Event,
  Member,
  Organization,
  Shift,
  TimeOffDay,
  Unit,
} from '@/services/api/schema';
import { type CalendarDate, toInstant } from './dates';
import { compareStarts, getTimeOffKey, type Schedule } from './scheduleEntries';

/** A null id matches every unit or position. */
export interface ScheduleFilter {
  unitId: string | null;
  positionId: string | null;
}

type CardRow = { key: string } & (
  | { kind: 'shift' | 'carryOver'; shift: Shift }
  | { kind: 'timeOff'; day: TimeOffDay }
  | { kind: 'carryOverHeader' }
  | { kind: 'noShifts' }
);

export type CardSegmentRow = CardRow & { isFirst: boolean; isLast: boolean };

/** One row of the virtualized day view. A unit's card is made of consecutive `CardSegmentRow`s. */
export type OrganizationRow =
  | CardSegmentRow
  | { key: string; kind: 'event'; event: Event }
  | { key: string; kind: 'unitHeader'; unit: Unit }
  | { key: string; kind: 'timeOffHeader' };

interface DayView {
  date: CalendarDate;
  filter: ScheduleFilter;
  member: Member;
  organization: Organization;
}

/** Returns the events, each unit's shifts and who is off, or no rows when nothing matches the filter. */
export function buildOrganizationRows(
  schedule: Schedule,
  view: DayView,
): OrganizationRow[] {
  const { unitId, positionId } = view.filter;
  const matchesFilter = (unitIds: string[], positionIds: string[]): boolean =>
    (!unitId || unitIds.includes(unitId)) &&
    (!positionId || positionIds.includes(positionId));

  const events = schedule.events.filter(
    ({ unitIds }) =>
      !unitId || unitIds.length === 0 || unitIds.includes(unitId),
  );
  const shifts = schedule.shifts.filter((shift) =>
    matchesFilter([shift.unitId], [shift.positionId]),
  );
  const timeOffDays = schedule.timeOffDays.filter((day) =>
    matchesFilter(day.unitIds, day.positionIds),
  );
  if (events.length + shifts.length + timeOffDays.length === 0) return [];

  return [
    ...events.map((event) => ({
      key: event.id,
      kind: 'event' as const,
      event,
    })),
    ...buildUnitRows(shifts, view),
    ...buildTimeOffRows(timeOffDays),
  ];
}

/** The member's units come first. A unit without shifts stays listed, because it may be short of staff. */
function buildUnitRows(
  shifts: Shift[],
  { date, filter, member, organization }: DayView,
): OrganizationRow[] {
  const dayStart = Date.parse(toInstant(date, '00:00', organization.timeZone));
  const positionIds = organization.positions.map(({ id }) => id);
  const isOwnUnit = (unit: Unit): boolean => member.unitIds.includes(unit.id);
  const shiftsByUnitId = new Map<string, Shift[]>(
    organization.units.map(({ id }) => [id, []]),
  );
  for (const shift of shifts) shiftsByUnitId.get(shift.unitId)?.push(shift);

  return organization.units
    .filter((unit) => !filter.unitId || unit.id === filter.unitId)
    .sort((a, b) => Number(isOwnUnit(b)) - Number(isOwnUnit(a)))
    .flatMap((unit): OrganizationRow[] => {
      const unitShifts = (shiftsByUnitId.get(unit.id) ?? []).sort(
        (a, b) =>
          compareStarts(a, b) ||
          positionIds.indexOf(a.positionId) - positionIds.indexOf(b.positionId),
      );
      if (unitShifts.length === 0 && (unit.archived || filter.positionId))
        return [];
      return [
        { key: unit.id, kind: 'unitHeader', unit },
        ...toCardSegments(buildShiftRows(unit, unitShifts, dayStart)),
      ];
    });
}

function buildShiftRows(
  unit: Unit,
  shifts: Shift[],
  dayStart: number,
): CardRow[] {
  const dayRows: CardRow[] = [];
  const carryOverRows: CardRow[] = [];
  for (const shift of shifts) {
    if (Date.parse(shift.start) < dayStart)
      carryOverRows.push({ key: shift.id, kind: 'carryOver', shift });
    else dayRows.push({ key: shift.id, kind: 'shift', shift });
  }
  if (shifts.length === 0)
    return [{ key: `${unit.id}:noShifts`, kind: 'noShifts' }];
  if (carryOverRows.length === 0) return dayRows;
  return [
    ...dayRows,
    { key: `${unit.id}:carryOver`, kind: 'carryOverHeader' },
    ...carryOverRows,
  ];
}

function buildTimeOffRows(days: TimeOffDay[]): OrganizationRow[] {
  if (days.length === 0) return [];
  return [
    { key: 'timeOff', kind: 'timeOffHeader' },
    ...toCardSegments(
      days.map((day) => ({ key: getTimeOffKey(day), kind: 'timeOff', day })),
    ),
  ];
}

function toCardSegments(rows: CardRow[]): CardSegmentRow[] {
  return rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}
