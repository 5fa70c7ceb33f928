import type { FakeServer } from '..';
import { buildPage, findRecord } from '../responses';

export function addShiftRoutes(server: FakeServer): void {
  server.setHandler(
    'get',
    '/shifts',
    ({ query: { from = '', to = '', assigneeId, status = 'published' } }) =>
      buildPage(
        server.shifts.filter(
          (shift) =>
            shift.status === status &&
            shift.start < to &&
            shift.end > from &&
            (!assigneeId || shift.assigneeId === assigneeId),
        ),
      ),
  );
  server.setHandler('get', '/shifts/{id}', ({ id }) =>
    findRecord(server.shifts, id),
  );
}
