import { randomUUID } from 'node:crypto';
import type { Member, Organization, Shift } from '@/services/api/schema';
import { toInstant } from '@/utils/dates';

const timeZone = 'America/Chicago';
export const organizationId = 'organization';

/** Returns the instant of a Chicago time in 2027, written as "01-11 07:00". */
export function parseTime(localTime: string): string {
  return toInstant(
    `2027-${localTime.slice(0, 5)}`,
    localTime.slice(6),
    timeZone,
  );
}

export function buildOrganization(
  overrides: Partial<Organization> = {},
): Organization {
  const shared = { orgId: organizationId, archived: false };
  const limits = { minRestHours: null, maxContinuousHours: null };
  return {
    id: organizationId,
    code: 'PINE-HARBOR',
    name: 'Pine Harbor Fire Rescue',
    timeZone,
    allowedNotifyCategories: [
      'open_shift',
      'swap',
      'bid',
      'event',
      'pto',
      'message',
      'reminder',
    ],
    requireLocationForClock: false,
    geofence: null,
    clockGraceMin: 10,
    payPeriodStart: '2027-01-03',
    payPeriodDays: 14,
    isPublicAgency: false,
    swapCreditRule: 'assignee',
    coverCreditRule: 'assignee',
    rankingPolicy: 'seniority',
    units: [
      { ...shared, id: 'station-1', name: 'Station 1', geofence: null },
      { ...shared, id: 'station-2', name: 'Station 2', geofence: null },
    ],
    positions: [
      { ...shared, ...limits, id: 'paramedic', name: 'Paramedic' },
      { ...shared, ...limits, id: 'captain', name: 'Captain' },
    ],
    ptoTypes: [{ ...shared, id: 'vacation', name: 'Vacation', unit: 'hours' }],
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: 'dana',
    orgId: organizationId,
    displayName: 'Dana Whitlock',
    email: 'dana.whitlock@example.org',
    role: 'worker',
    unitIds: ['station-1'],
    positionIds: ['paramedic'],
    active: true,
    ...overrides,
  };
}

export function buildShift(overrides: Partial<Shift> = {}): Shift {
  return {
    id: randomUUID(),
    orgId: organizationId,
    unitId: 'station-1',
    positionId: 'paramedic',
    start: parseTime('01-11 07:00'),
    end: parseTime('01-12 07:00'),
    assigneeId: 'dana',
    assigneeName: 'Dana Whitlock',
    status: 'published',
    bidCloseAt: null,
    notes: '',
    assignmentKind: 'scheduled',
    creditedMemberId: null,
    allowedActions: [],
    ...overrides,
  };
}
