import { randomUUID } from 'node:crypto';
import type { SwapRequest } from '@/services/api/schema';
import type { FakeServer } from '..';
import { buildShift, parseTime } from '../builders';
import { buildPage, findRecord } from '../responses';

const actionResults = [
  ['accept', 'pending_approval'],
  ['decline', 'declined'],
  ['approve', 'approved'],
  ['deny', 'denied'],
  ['cancel', 'cancelled'],
] as const;

/** Returns Dana's cover, offered to anyone, unless `overrides` says otherwise. */
export function buildSwapRequest(
  overrides: Partial<SwapRequest> = {},
): SwapRequest {
  const requesterShift = overrides.requesterShift ?? buildShift();
  return {
    id: randomUUID(),
    type: 'cover',
    requesterId: 'dana',
    requesterName: 'Dana Whitlock',
    requesterShiftId: requesterShift.id,
    requesterShift,
    counterpartId: null,
    counterpartName: null,
    counterpartShiftId: null,
    counterpartShift: null,
    status: 'pending_counterpart',
    approverId: null,
    createdAt: parseTime('01-08 05:00'),
    updatedAt: parseTime('01-08 05:00'),
    expiresAt: requesterShift.start,
    credits: [],
    allowedActions: [],
    ...overrides,
  };
}

export function addSwapRoutes(server: FakeServer): void {
  const requests: SwapRequest[] = [];

  server.setHandler('post', '/swaps', ({ body }) => {
    const requesterShift = findRecord(server.shifts, body.requesterShiftId);
    if (requesterShift instanceof Response) return requesterShift;
    const request = buildSwapRequest({
      ...body,
      requesterId: server.member.id,
      requesterName: server.member.displayName,
      requesterShift,
      counterpartName:
        server.colleagues.find(({ id }) => id === body.counterpartId)
          ?.displayName ?? null,
      counterpartShift:
        server.shifts.find(({ id }) => id === body.counterpartShiftId) ?? null,
    });
    requests.push(request);
    return request;
  });
  for (const [action, status] of actionResults) {
    server.setHandler('post', `/swaps/{id}/${action}`, ({ id }) => {
      const request = findRecord(requests, id);
      return request instanceof Response
        ? request
        : Object.assign(request, { status });
    });
  }
  server.setHandler('get', '/requests', ({ query }) =>
    buildPage(
      (query.tab === 'mine' ? requests : []).map((swap) => ({
        kind: 'swap' as const,
        id: swap.id,
        swap,
      })),
    ),
  );
  server.setHandler('get', '/requests/counts', () => ({
    toMe: 0,
    toApprove: 0,
  }));
}
