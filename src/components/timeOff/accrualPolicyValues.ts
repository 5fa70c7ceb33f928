import type { AccrualPolicy, AccrualPolicyInput } from '@/services/api/schema';
import { parsePtoAmount } from '@/utils/pto';

export interface AccrualPolicyValues {
  name: string;
  ptoTypeId: string;
  tiers: { minYears: string; amount: string }[];
  cap: string;
}

export function buildEmptyPolicyValues(ptoTypeId: string): AccrualPolicyValues {
  return {
    name: '',
    ptoTypeId,
    tiers: [{ minYears: '0', amount: '' }],
    cap: '',
  };
}

export function toPolicyValues({
  name,
  ptoTypeId,
  tiers,
  cap,
}: AccrualPolicy): AccrualPolicyValues {
  return {
    name,
    ptoTypeId,
    tiers: tiers.map(({ minYears, amount }) => ({
      minYears: String(minYears),
      amount: String(amount),
    })),
    cap: String(cap ?? ''),
  };
}

/** `values` have passed the form's validation. */
export function toPolicyInput({
  name,
  ptoTypeId,
  tiers,
  cap,
}: AccrualPolicyValues): AccrualPolicyInput {
  return {
    name,
    ptoTypeId,
    tiers: tiers.map(({ minYears, amount }) => ({
      minYears: Number(minYears),
      amount: parsePtoAmount(amount) ?? 0,
    })),
    cap: parsePtoAmount(cap) ?? null,
  };
}
