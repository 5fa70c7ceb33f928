import type { Overtime, PayRule } from '@/services/api/schema';
import { buildMember, organizationId } from './builders';

export function buildPayRule(): PayRule {
  return {
    id: organizationId,
    name: 'Default',
    isDefault: true,
    kind: 'weekly',
    workPeriodDays: 7,
    workPeriodStart: '2027-01-03',
    workPeriodStartTime: '00:00',
    thresholdMinutes: 2400,
    hoursSource: 'punches',
    countsTimeOff: false,
    archived: false,
  };
}

export function buildOvertime(overrides: Partial<Overtime> = {}): Overtime {
  return {
    member: buildMember(),
    periodStart: '2027-01-03',
    periodEnd: '2027-01-16',
    rule: buildPayRule(),
    creditedMinutes: 0,
    regularMinutes: 0,
    overtimeMinutes: 0,
    timeOffMinutes: 0,
    lines: [],
    workPeriods: [],
    swappedShifts: [],
    status: 'in_progress',
    issues: [],
    isExported: false,
    allowedActions: [],
    ...overrides,
  };
}
