import type { ClockStatus, Punch, ShiftBlock } from '@/services/api/schema';
import type { QueueEntry } from '@/services/punchQueue/entryStore';

export interface ClockedInState {
  isClockedIn: true;
  inTime: string;
  /** The block that the "in" matches. */
  block: ShiftBlock | undefined;
  isMissingOut: boolean;
  canReportOut: boolean;
}

export interface ClockedOutState {
  isClockedIn: false;
  /** False when the phone has neither a status nor a punch of its own, so the member may be clocked in elsewhere. */
  isKnown: boolean;
  outTime: string | undefined;
  /** The block in progress, else the next one. */
  block: ShiftBlock | undefined;
  /** How an "in" made now relates to `block`. `farAhead` matches it only if the member stays until it starts. */
  arrival: 'due' | 'early' | 'farAhead' | 'noShift' | 'unknown';
}

export type ClockState = ClockedInState | ClockedOutState;

/** Combines the cached status, which can be days old or missing, with the punches made on this phone since. */
export function deriveClockState(
  status: ClockStatus | undefined,
  entries: QueueEntry[],
  now: number,
): ClockState {
  const latestPunch = findLatestPunch(status, entries);
  if (latestPunch?.kind === 'in')
    return deriveClockedInState(status, latestPunch.deviceTime, now);

  const block = findBlockEndingAfter(status, now);
  return {
    isClockedIn: false,
    isKnown: !!status || !!latestPunch,
    outTime: latestPunch?.deviceTime,
    block,
    arrival: status ? getArrival(status, block, now) : 'unknown',
  };
}

function findLatestPunch(
  status: ClockStatus | undefined,
  entries: QueueEntry[],
): Pick<Punch, 'kind' | 'deviceTime'> | undefined {
  const entry = entries.filter(({ state }) => state !== 'refused').at(-1);
  const isInStatus =
    entry?.state === 'sent' &&
    !!status?.lastServerTime &&
    Date.parse(entry.serverTime) <= Date.parse(status.lastServerTime);
  return entry && !isInStatus ? entry : (status?.latestPunch ?? undefined);
}

function findBlockEndingAfter(
  status: ClockStatus | undefined,
  time: number,
): ShiftBlock | undefined {
  return status?.blocks.find((block) => Date.parse(block.end) > time);
}

function getEarliestMissingOut(status: ClockStatus, inTime: number): number {
  return inTime + status.missingOutMinutes * 60_000;
}

function deriveClockedInState(
  status: ClockStatus | undefined,
  inTime: string,
  now: number,
): ClockedInState {
  if (!status)
    return {
      isClockedIn: true,
      inTime,
      block: undefined,
      isMissingOut: false,
      canReportOut: true,
    };

  const start = Date.parse(inTime);
  const earliestMissingOut = getEarliestMissingOut(status, start);
  const nextBlock = findBlockEndingAfter(status, start);
  const isMatch =
    nextBlock &&
    (Date.parse(nextBlock.matchFrom) <= start ||
      Date.parse(nextBlock.start) < Math.min(now, earliestMissingOut));
  const block = isMatch ? nextBlock : undefined;
  const isMissingOut =
    now >= earliestMissingOut &&
    (!block || now >= Date.parse(block.missingOutAt));
  const hasBlockEnded = !!block && now >= Date.parse(block.end);
  return {
    isClockedIn: true,
    inTime,
    block,
    isMissingOut,
    canReportOut: isMissingOut || hasBlockEnded,
  };
}

function getArrival(
  status: ClockStatus,
  block: ShiftBlock | undefined,
  now: number,
): ClockedOutState['arrival'] {
  if (!block || Date.parse(block.start) >= getEarliestMissingOut(status, now))
    return 'noShift';
  if (now < Date.parse(block.matchFrom)) return 'farAhead';
  return now < Date.parse(block.onTimeFrom) ? 'early' : 'due';
}

/** Lists the units of the shifts that a punch made now would match. */
export function listMatchedUnitIds(state: ClockState): string[] {
  const isMatch =
    state.isClockedIn || state.arrival === 'due' || state.arrival === 'early';
  return isMatch && state.block
    ? state.block.shifts.map((shift) => shift.unitId)
    : [];
}
