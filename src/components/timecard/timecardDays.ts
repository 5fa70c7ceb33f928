import { countPunchMinutes } from '@/components/clock/wallClock';
import type {
  PayLine,
  Punch,
  PunchKind,
  Timecard,
} from '@/services/api/schema';
import { isWaiting, type QueueEntry } from '@/services/punchQueue/entryStore';
import { type CalendarDate, getDate } from '@/utils/dates';

export type ShownPunch = Punch | QueueEntry;

/** `in` is missing only for an unsent "out" whose "in" is not on this timecard. */
export type PunchPair<Item = ShownPunch> = Partial<Record<PunchKind, Item>>;

/** A timecard day together with the punches that this phone has not sent. */
export interface ShownDay {
  date: CalendarDate;
  pairs: PunchPair[];
  replacedPunches: Punch[];
  workedMinutes: number;
  timeOffMinutes: number;
}

export function isStoredPunch(punch: ShownPunch | undefined): punch is Punch {
  return !!punch && 'id' in punch;
}

export function listPunches(pairs: PunchPair[]): ShownPunch[] {
  return pairs
    .flatMap((pair) => [pair.in, pair.out])
    .filter((punch) => punch !== undefined);
}

export function pairPunches<Item extends ShownPunch>(
  punches: Item[],
): PunchPair<Item>[] {
  const pairs: PunchPair<Item>[] = [];
  for (const punch of punches) {
    const lastPair = pairs.at(-1);
    if (punch.kind === 'out' && lastPair && !lastPair.out) lastPair.out = punch;
    else pairs.push({ [punch.kind]: punch });
  }
  return pairs;
}

/** Returns undefined for an incomplete pair. */
export function countPairMinutes(pair: PunchPair): number | undefined {
  return (
    pair.in &&
    pair.out &&
    Math.max(countPunchMinutes(pair.in.deviceTime, pair.out.deviceTime), 0)
  );
}

export function sumWorkedMinutes(days: ShownDay[]): number {
  return days.reduce((sum, day) => sum + day.workedMinutes, 0);
}

export function buildShownDays(
  timecard: Timecard,
  entries: QueueEntry[],
  timeZone: string,
  payLines: PayLine[] = [],
): ShownDay[] {
  const storedPunches = timecard.days.flatMap((day) => day.punches);
  // After a lost response a punch is both stored and waiting.
  const unsentPunches = entries.filter(
    (entry) =>
      isWaiting(entry) &&
      !storedPunches.some((punch) => punch.clientId === entry.clientId),
  );
  const datedPairs = pairPunches([...storedPunches, ...unsentPunches]).map(
    (pair) => {
      const firstPunch = pair.in ?? pair.out;
      return {
        pair,
        date: firstPunch && getDate(firstPunch.deviceTime, timeZone),
      };
    },
  );

  return timecard.days.map(({ date, workedMinutes, replacedPunches = [] }) => {
    const pairs = datedPairs
      .filter((item) => item.date === date)
      .map((item) => item.pair);
    const unsentMinutes = pairs
      .filter((pair) => !isStoredPunch(pair.out))
      .reduce((sum, pair) => sum + (countPairMinutes(pair) ?? 0), 0);
    return {
      date,
      pairs,
      replacedPunches,
      timeOffMinutes: payLines
        .filter((line) => line.date === date && line.category === 'time_off')
        .reduce((sum, line) => sum + line.minutes, 0),
      workedMinutes: workedMinutes + unsentMinutes,
    };
  });
}
