import type { FakeServer } from '..';
import { buildPage } from '../responses';

export function addBidRoutes(server: FakeServer): void {
  server.setHandler('get', '/shifts/open', () =>
    buildPage(server.shifts.filter((shift) => shift.status === 'open')),
  );
}
