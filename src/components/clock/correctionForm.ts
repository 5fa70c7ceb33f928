import type { CorrectionInput, PunchKind } from '@/services/api/schema';
import type { CorrectionSubject } from './correctionSubject';
import type { TimeFieldName } from './DateTimeFields';
import {
  countPunchMinutes,
  resolveWallClockTime,
  toWallClockTime,
  type WallClockTime,
} from './wallClock';

type CorrectionMode =
  | 'addPair'
  | 'addIn'
  | 'addOut'
  | 'addBreak'
  | 'changePair'
  | 'changeIn'
  | 'void';

export interface CorrectionValues extends Record<TimeFieldName, WallClockTime> {
  mode: CorrectionMode;
  reason: string;
}

/** The times that each mode asks for, in the order in which they must occur. */
export const timeFieldsByMode: Record<CorrectionMode, TimeFieldName[]> = {
  addPair: ['in', 'out'],
  addIn: ['in'],
  addOut: ['out'],
  addBreak: ['breakStart', 'breakEnd'],
  changePair: ['in', 'out'],
  changeIn: ['in'],
  void: [],
};

const inputFields = {
  in: 'inTime',
  out: 'outTime',
  breakStart: 'outTime',
  breakEnd: 'inTime',
} as const;

export function listModes({ pair }: CorrectionSubject): CorrectionMode[] {
  if (!pair) return ['addPair', 'addIn'];
  return pair.outTime
    ? ['changePair', 'addBreak', 'void']
    : ['addOut', 'changeIn', 'addBreak', 'void'];
}

function getDefaultMode({
  pair,
  refusedPunches = [],
}: CorrectionSubject): CorrectionMode {
  if (!pair) return 'addPair';
  if (pair.outTime) return 'changePair';
  return refusedPunches[0]?.kind === 'in' ? 'changeIn' : 'addOut';
}

/** An unknown time starts equal to its counterpart, so the form cannot be sent until the member picks it. */
export function buildDefaultValues(
  subject: CorrectionSubject,
  timeZone: string,
  now: number,
): CorrectionValues {
  const findTime = (kind: PunchKind): string | undefined =>
    subject.refusedPunches?.find((punch) => punch.kind === kind)?.deviceTime ??
    subject.pair?.[inputFields[kind]];
  const toValue = (instant: string | undefined): WallClockTime => {
    const value = toWallClockTime(instant ?? now, timeZone);
    return instant
      ? value
      : {
          date: subject.date ?? value.date,
          time: `${value.time.slice(0, 2)}:00`,
        };
  };
  const inValue = toValue(findTime('in') ?? findTime('out'));
  return {
    mode: getDefaultMode(subject),
    in: inValue,
    out: toValue(findTime('out') ?? findTime('in')),
    breakStart: inValue,
    breakEnd: inValue,
    reason: '',
  };
}

/** Returns the length of the pair or break that `values` describe. */
export function countEnteredMinutes(
  values: CorrectionValues,
  { pair }: CorrectionSubject,
  timeZone: string,
): number {
  if (values.mode === 'addOut' && pair)
    return countPunchMinutes(
      pair.inTime,
      resolveWallClockTime(values.out, timeZone),
    );
  const [start, end] =
    values.mode === 'addBreak'
      ? [values.breakStart, values.breakEnd]
      : [values.in, values.out];
  return countPunchMinutes(
    resolveWallClockTime(start, timeZone),
    resolveWallClockTime(end, timeZone),
  );
}

/** Leaves out the times that are unchanged, so that their punches are not replaced. */
export function toCorrectionInput(
  values: CorrectionValues,
  { otherMember, pair }: CorrectionSubject,
  timeZone: string,
): CorrectionInput {
  const { mode, reason } = values;
  const memberId = otherMember?.id;
  const changedPair = mode === 'addBreak' ? undefined : pair;
  const input: CorrectionInput = changedPair
    ? {
        type: mode === 'void' ? 'void' : 'change',
        punchId: changedPair.punchId,
        memberId,
        reason,
      }
    : { type: 'add', memberId, reason };

  for (const name of timeFieldsByMode[mode]) {
    const storedTime = changedPair?.[inputFields[name]];
    const stored = storedTime
      ? toWallClockTime(storedTime, timeZone)
      : undefined;
    if (stored?.date !== values[name].date || stored.time !== values[name].time)
      input[inputFields[name]] = resolveWallClockTime(values[name], timeZone);
  }
  return input;
}
