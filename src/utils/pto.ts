import type { PtoBalance } from '@/services/api/schema';

export const maxBalanceAmount = 100_000;

/** In display order. */
const ptoKinds = ['vacation', 'sick', 'compTime', 'other'] as const;

export type PtoKind = (typeof ptoKinds)[number];

const namePatterns: Partial<Record<PtoKind, RegExp>> = {
  vacation: /vaca|annual|anual|\bpto\b/i,
  sick: /sick|medical|enferm|médic/i,
  compTime: /\bcomp\b|compensat/i,
};

/** Guesses a PTO type's kind from its name. The kind decides only its icon, its order and the forms' defaults. */
export function getPtoKind(name: string): PtoKind {
  return ptoKinds.find((kind) => namePatterns[kind]?.test(name)) ?? 'other';
}

export function sortByPtoKind<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
): Item[] {
  const getIndex = (item: Item): number =>
    ptoKinds.indexOf(getPtoKind(getName(item)));
  return [...items].sort((first, second) => getIndex(first) - getIndex(second));
}

export function getRemainingAmount({ available, pending }: PtoBalance): number {
  return available - pending;
}

/** Returns the number in a decimal keypad's text, or undefined unless it has at most three decimals. */
export function parsePtoAmount(text: string): number | undefined {
  const normalizedText = text.trim().replace(',', '.');
  return /^(\d+\.?|\d*\.\d{1,3})$/.test(normalizedText)
    ? Number(normalizedText)
    : undefined;
}
