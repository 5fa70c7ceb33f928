import { randomUUID } from 'node:crypto';
import type { Bid } from '@/services/api/schema';
import type { FakeServer } from '..';
import { buildPage, findRecord } from '../responses';

export function addBidRoutes(server: FakeServer): void {
  const bids: Bid[] = [];

  server.setHandler('get', '/shifts/open', () =>
    buildPage(
      server.shifts
        .filter((shift) => shift.status === 'open')
        .map((shift) => ({
          ...shift,
          myBid: bids.find((bid) => bid.shiftId === shift.id) ?? shift.myBid,
        })),
    ),
  );
  server.setHandler(
    'post',
    '/bids',
    ({ body: { id = randomUUID(), shiftId, note = '' } }) => {
      const shift = findRecord(server.shifts, shiftId);
      if (shift instanceof Response) return shift;
      const bid: Bid = {
        id,
        shiftId,
        shift,
        note,
        memberId: server.member.id,
        memberName: server.member.displayName,
        status: 'pending',
        createdAt: new Date().toISOString(),
        allowedActions: [],
      };
      bids.unshift(bid);
      return bid;
    },
  );
}
