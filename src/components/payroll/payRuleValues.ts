import type {
  HoursSource,
  LegalThreshold,
  PayRule,
  PayRuleInput,
  PayRuleKind,
  PayRuleLimits,
} from '@/services/api/schema';
import type { CalendarDate, TimeOfDay } from '@/utils/dates';
import { parsePtoAmount } from '@/utils/pto';

export interface PayRuleValues {
  name: string;
  kind: PayRuleKind;
  /** Ignored for a kind whose work period has only one length. */
  workPeriodDays: number;
  workPeriodStart: CalendarDate;
  workPeriodStartTime: TimeOfDay;
  contractHours: string;
  hoursSource: HoursSource;
  countsTimeOff: boolean;
  hasCompTime: boolean;
  ptoTypeId: string;
  isPublicSafety: boolean;
  /** Empty for the legal cap. */
  capHours: string;
}

export function buildEmptyRuleValues(
  workPeriodStart: CalendarDate,
): PayRuleValues {
  return {
    name: '',
    kind: 'weekly',
    workPeriodDays: 28,
    workPeriodStart,
    workPeriodStartTime: '00:00',
    contractHours: '',
    hoursSource: 'punches',
    countsTimeOff: false,
    hasCompTime: false,
    ptoTypeId: '',
    isPublicSafety: false,
    capHours: '',
  };
}

export function toRuleValues(rule: PayRule): PayRuleValues {
  const { compTimeBank, contractThresholdMinutes } = rule;
  return {
    name: rule.name,
    kind: rule.kind,
    workPeriodDays: rule.workPeriodDays,
    workPeriodStart: rule.workPeriodStart,
    workPeriodStartTime: rule.workPeriodStartTime,
    contractHours: contractThresholdMinutes
      ? String(Number((contractThresholdMinutes / 60).toFixed(2)))
      : '',
    hoursSource: rule.hoursSource,
    countsTimeOff: rule.countsTimeOff,
    hasCompTime: !!compTimeBank,
    ptoTypeId: compTimeBank?.ptoTypeId ?? '',
    isPublicSafety: compTimeBank?.isPublicSafety ?? false,
    capHours: String(compTimeBank?.capHours ?? ''),
  };
}

/** Returns the work periods that `kind` allows, shortest first. */
export function listLegalThresholds(
  { thresholds }: PayRuleLimits,
  kind: PayRuleKind,
): LegalThreshold[] {
  return thresholds.filter((threshold) => threshold.kind === kind);
}

export function findLegalThreshold(
  limits: PayRuleLimits,
  kind: PayRuleKind,
  workPeriodDays: number,
): LegalThreshold {
  return listLegalThresholds(limits, kind).reduce((found, threshold) =>
    threshold.workPeriodDays === workPeriodDays ? threshold : found,
  );
}

export function getMaxCapHours(
  limits: PayRuleLimits,
  isPublicSafety: boolean,
): number {
  return isPublicSafety
    ? limits.maxPublicSafetyCompTimeHours
    : limits.maxCompTimeHours;
}

export function parseContractMinutes(
  contractHours: string,
): number | undefined {
  const hours = parsePtoAmount(contractHours);
  return hours ? Math.round(hours * 60) : undefined;
}

export function toRuleInput(
  values: PayRuleValues,
  limits: PayRuleLimits,
): PayRuleInput {
  const {
    name,
    kind,
    workPeriodStart,
    workPeriodStartTime,
    hoursSource,
    ptoTypeId,
    isPublicSafety,
  } = values;
  const { workPeriodDays, thresholdMinutes } = findLegalThreshold(
    limits,
    kind,
    values.workPeriodDays,
  );
  const input = {
    name,
    kind,
    workPeriodDays,
    workPeriodStart,
    workPeriodStartTime,
    hoursSource,
  };
  if (!thresholdMinutes) return input;

  const capHours =
    Number(values.capHours) || getMaxCapHours(limits, isPublicSafety);
  return {
    ...input,
    contractThresholdMinutes: parseContractMinutes(values.contractHours),
    countsTimeOff: values.countsTimeOff,
    compTimeBank: values.hasCompTime
      ? { ptoTypeId, capHours, isPublicSafety }
      : undefined,
  };
}
