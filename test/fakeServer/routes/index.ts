import type { FakeServer } from '..';
import { addBidRoutes } from './bidRoutes';
import { addMemberRoutes } from './memberRoutes';
import { addMessageRoutes } from './messageRoutes';
import { addPayrollRoutes } from './payrollRoutes';
import { addPreferenceRoutes } from './preferenceRoutes';
import { addPunchRoutes } from './punchRoutes';
import { addShiftRoutes } from './shiftRoutes';
import { addSwapRoutes } from './swapRoutes';
import { addTimeOffRoutes } from './timeOffRoutes';

export function addRecordRoutes(server: FakeServer): void {
  addBidRoutes(server);
  addMemberRoutes(server);
  addMessageRoutes(server);
  addPayrollRoutes(server);
  addPreferenceRoutes(server);
  addPunchRoutes(server);
  addShiftRoutes(server);
  addSwapRoutes(server);
  addTimeOffRoutes(server);
}
