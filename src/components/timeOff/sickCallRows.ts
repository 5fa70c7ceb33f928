import type { Shift } from '@/services/api/schema';
import { compareStarts } from '@/utils/scheduleEntries';
import { matchesSearch } from '@/utils/text';

/** Most sick calls are for a shift that has not started. */
const phaseOrder = ['upcoming', 'inProgress', 'ended'] as const;

type ShiftPhase = (typeof phaseOrder)[number];

function getShiftPhase({ start, end }: Shift, now: number): ShiftPhase {
  if (now < Date.parse(start)) return 'upcoming';
  return now < Date.parse(end) ? 'inProgress' : 'ended';
}

/** Returns the shifts that allow `record_absence` and whose assignee matches `search`, under a header for each phase. */
export function buildSickCallRows(
  shifts: Shift[],
  search: string,
  now: number,
): (ShiftPhase | Shift)[] {
  const matchingShifts = shifts
    .filter(
      ({ allowedActions, assigneeName }) =>
        allowedActions.includes('record_absence') &&
        matchesSearch(assigneeName ?? '', search),
    )
    .sort(
      (first, second) =>
        compareStarts(first, second) ||
        (first.assigneeName ?? '').localeCompare(second.assigneeName ?? ''),
    );
  return phaseOrder.flatMap((phase) => {
    const group = matchingShifts.filter(
      (shift) => getShiftPhase(shift, now) === phase,
    );
    return group.length > 0 ? [phase, ...group] : [];
  });
}
