import type {
  Crew,
  RotationCycle,
  RotationShiftType,
} from '@/services/api/schema';
import type { CalendarDate } from '@/utils/dates';
import { dayOffSymbol, listSymbols } from './symbols';

export const maxCycleDays = 112;
export const maxCrewCount = 30;

const newShiftTypes: RotationShiftType[] = [
  { symbol: 'D', startTime: '07:00', endTime: '19:00' },
  { symbol: 'N', startTime: '19:00', endTime: '07:00' },
  { symbol: 'E', startTime: '15:00', endTime: '23:00' },
  { symbol: 'M', startTime: '11:00', endTime: '23:00' },
  { symbol: 'X', startTime: '08:00', endTime: '16:00' },
  { symbol: 'Y', startTime: '08:00', endTime: '12:00' },
];

export const maxShiftTypeCount = newShiftTypes.length;

/** Returns one crew with a week of days off. */
export function buildCustomCycle(
  anchorDate: CalendarDate,
  crewId: string,
): RotationCycle {
  return {
    anchorDate,
    shiftTypes: newShiftTypes.slice(0, 1),
    crews: [
      { id: crewId, name: 'A', pattern: dayOffSymbol.repeat(7), offsetDays: 0 },
    ],
  };
}

export function getCycleDays({ crews }: RotationCycle): number {
  return crews[0]?.pattern.length ?? 0;
}

function mapCrews(
  cycle: RotationCycle,
  getChanges: (crew: Crew) => Partial<Crew>,
): RotationCycle {
  return {
    ...cycle,
    crews: cycle.crews.map((crew) => ({ ...crew, ...getChanges(crew) })),
  };
}

/** Cuts every pattern, or extends it with days off. */
export function resizeCycle(
  cycle: RotationCycle,
  cycleDays: number,
): RotationCycle {
  return mapCrews(cycle, ({ pattern, offsetDays }) => ({
    pattern: pattern.slice(0, cycleDays).padEnd(cycleDays, dayOffSymbol),
    offsetDays: Math.min(offsetDays, cycleDays - 1),
  }));
}

export function updateCrew(
  cycle: RotationCycle,
  crewId: string,
  changes: Partial<Crew>,
): RotationCycle {
  return mapCrews(cycle, ({ id }) => (id === crewId ? changes : {}));
}

export function copyPattern(
  cycle: RotationCycle,
  { pattern }: Crew,
): RotationCycle {
  return mapCrews(cycle, () => ({ pattern }));
}

/** Changes a day to the next shift type, and from the last one to a day off. */
export function advanceSymbol(
  cycle: RotationCycle,
  { id, pattern }: Crew,
  dayIndex: number,
): RotationCycle {
  const symbols = listSymbols(cycle);
  const nextSymbol =
    symbols[symbols.indexOf(pattern.charAt(dayIndex)) + 1] ?? dayOffSymbol;
  return updateCrew(cycle, id, {
    pattern:
      pattern.slice(0, dayIndex) + nextSymbol + pattern.slice(dayIndex + 1),
  });
}

/** Adds a copy of `template`, named after the first unused letter. */
export function addCrew(
  cycle: RotationCycle,
  template: Crew,
  id: string,
): RotationCycle {
  const name = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].find((letter) =>
    cycle.crews.every((crew) => crew.name !== letter),
  );
  return {
    ...cycle,
    crews: [
      ...cycle.crews,
      { ...template, id, name: name ?? String(cycle.crews.length + 1) },
    ],
  };
}

export function removeCrew(
  cycle: RotationCycle,
  crewId: string,
): RotationCycle {
  return { ...cycle, crews: cycle.crews.filter(({ id }) => id !== crewId) };
}

export function addShiftType(cycle: RotationCycle): RotationCycle {
  const unusedTypes = newShiftTypes.filter(
    ({ symbol }) => !listSymbols(cycle).includes(symbol),
  );
  return {
    ...cycle,
    shiftTypes: [...cycle.shiftTypes, ...unusedTypes.slice(0, 1)],
  };
}

export function updateShiftType(
  cycle: RotationCycle,
  updated: RotationShiftType,
): RotationCycle {
  return {
    ...cycle,
    shiftTypes: cycle.shiftTypes.map((shiftType) =>
      shiftType.symbol === updated.symbol ? updated : shiftType,
    ),
  };
}

/** The days of the removed shift type become days off. */
export function removeShiftType(
  cycle: RotationCycle,
  symbol: string,
): RotationCycle {
  return {
    ...mapCrews(cycle, ({ pattern }) => ({
      pattern: pattern.replaceAll(symbol, dayOffSymbol),
    })),
    shiftTypes: cycle.shiftTypes.filter(
      (shiftType) => shiftType.symbol !== symbol,
    ),
  };
}
