import { pairPunches } from '@/components/timecard/timecardDays';
import type { MemberRef, Punch } from '@/services/api/schema';
import type { PunchDraft } from '@/services/punchQueue/entryStore';
import type { CalendarDate } from '@/utils/dates';

interface StoredPair {
  punchId: string;
  inTime: string;
  outTime?: string;
}

/** What the correction form is opened for. */
export interface CorrectionSubject {
  /** The member whose timecard an approver corrects directly. */
  otherMember?: MemberRef;
  /** The pair to change or void. Without it the form adds punches. */
  pair?: StoredPair;
  /** The date that an addition starts on. */
  date?: CalendarDate;
  /** Punches that the server refused. They leave the queue once the correction is sent. */
  refusedPunches?: PunchDraft[];
}

/** A stored punch this close to a refused one of its kind is taken to record the same arrival or departure. */
const sameEventWindowMs = 4 * 60 * 60 * 1000;

export function toStoredPair(
  inPunch: Punch,
  outPunch: Punch | undefined,
): StoredPair {
  return {
    punchId: inPunch.id,
    inTime: inPunch.deviceTime,
    outTime: outPunch?.deviceTime,
  };
}

/** Proposes a refused punch as a change to the pair that it falls in or near, else as an addition. */
export function suggestCorrection(
  refused: PunchDraft,
  nextRefused: PunchDraft | undefined,
  punches: Punch[],
): CorrectionSubject {
  const time = Date.parse(refused.deviceTime);
  const pairs = pairPunches(punches).flatMap((pair) =>
    pair.in ? [toStoredPair(pair.in, pair.out)] : [],
  );
  const getStart = (pair: StoredPair): number => Date.parse(pair.inTime);
  const getEnd = (pair: StoredPair): number =>
    pair.outTime ? Date.parse(pair.outTime) : Infinity;
  const pair =
    refused.kind === 'in'
      ? pairs.find(
          (other) =>
            time >= getStart(other) - sameEventWindowMs && time < getEnd(other),
        )
      : pairs
          .filter(
            (other) =>
              time > getStart(other) &&
              time <= getEnd(other) + sameEventWindowMs,
          )
          .at(-1);
  const refusedOut =
    refused.kind === 'in' && nextRefused?.kind === 'out'
      ? nextRefused
      : undefined;

  const isSeparatePair =
    refusedOut &&
    (!pair || Date.parse(refusedOut.deviceTime) <= getStart(pair));
  return isSeparatePair
    ? { refusedPunches: [refused, refusedOut] }
    : { pair, refusedPunches: [refused] };
}
