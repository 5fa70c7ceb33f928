import type { RotationCycle } from '@/services/api/schema';
import type { ToneName } from '@/theme';

export const dayOffSymbol = 'O';
export const kellyDaySymbol = 'K';

const shiftTypeTones: ToneName[] = ['blue', 'violet', 'amber', 'red'];

export function getSymbolTone(
  { shiftTypes }: RotationCycle,
  symbol: string,
): ToneName {
  if (symbol === kellyDaySymbol) return 'green';
  const index = shiftTypes.findIndex(
    (shiftType) => shiftType.symbol === symbol,
  );
  return shiftTypeTones[index % shiftTypeTones.length] ?? 'gray';
}

/** Returns the symbols of the shift types, and that of the Kelly day when a crew has one. */
export function listSymbols({ shiftTypes, crews }: RotationCycle): string[] {
  const symbols = shiftTypes.map(({ symbol }) => symbol);
  return crews.some(({ pattern }) => pattern.includes(kellyDaySymbol))
    ? [...symbols, kellyDaySymbol]
    : symbols;
}
