import type { FakeServer } from '..';
import { buildOvertime } from '../payrollBuilders';

export function addPayrollRoutes(server: FakeServer): void {
  server.setHandler('get', '/overtime', () => buildOvertime());
}
