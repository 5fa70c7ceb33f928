import { randomUUID } from 'node:crypto';
import type { ClockStatus, Punch, ShiftBlock } from '@/services/api/schema';
import { buildShift, parseTime } from './builders';

export function buildPunch(
  overrides: Partial<Punch> & Pick<Punch, 'kind' | 'deviceTime'>,
): Punch {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    memberId: 'dana',
    shiftId: null,
    serverTime: overrides.deviceTime,
    lat: null,
    lng: null,
    exception: null,
    exceptions: [],
    hasClockMismatch: false,
    ...overrides,
  };
}

export function buildClockStatus(
  latestPunch: Punch | null,
  blocks: ClockStatus['blocks'] = [],
): ClockStatus {
  return {
    latestPunch,
    lastServerTime: latestPunch?.serverTime ?? null,
    missingOutMinutes: 960,
    blocks,
  };
}

/** `start` and `end` are `parseTime` times. */
export function buildBlock(start: string, end: string): ShiftBlock {
  const shift = buildShift({ start: parseTime(start), end: parseTime(end) });
  const addMinutes = (instant: string, minutes: number): string =>
    new Date(Date.parse(instant) + minutes * 60_000).toISOString();
  return {
    start: shift.start,
    end: shift.end,
    matchFrom: addMinutes(shift.start, -240),
    onTimeFrom: addMinutes(shift.start, -10),
    missingOutAt: addMinutes(shift.end, 120),
    shifts: [shift],
  };
}
