import { randomUUID } from 'node:crypto';
import type { TimeOffRequest } from '@/services/api/schema';
import type { FakeServer } from '..';
import { parseTime } from '../builders';
import { buildPage } from '../responses';

export function buildTimeOffRequest(
  overrides: Partial<TimeOffRequest> = {},
): TimeOffRequest {
  return {
    id: randomUUID(),
    memberId: 'dana',
    memberName: 'Dana Whitlock',
    ptoTypeId: 'vacation',
    startDate: '2027-01-20',
    endDate: '2027-01-20',
    startTime: null,
    excludedDates: [],
    hoursPerDay: 24,
    totalAmount: 24,
    note: '',
    status: 'pending',
    isAbsence: false,
    isUnpaid: false,
    affectedShifts: [],
    createdAt: parseTime('01-07 09:00'),
    allowedActions: [],
    ...overrides,
  };
}

export function addTimeOffRoutes(server: FakeServer): void {
  const requests: TimeOffRequest[] = [];

  server.setHandler('get', '/timeoff/days', () => buildPage([]));
  server.setHandler('get', '/pto', () => ({
    memberName: server.member.displayName,
    balances: server.organization.ptoTypes.map(({ id }) => ({
      memberId: server.member.id,
      ptoTypeId: id,
      available: 0,
      pending: 0,
      used: 0,
    })),
    requests,
    hasMoreRequests: false,
  }));
  server.setHandler('post', '/timeoff', ({ body }) => {
    const request = buildTimeOffRequest(body);
    requests.unshift(request);
    return request;
  });
}
