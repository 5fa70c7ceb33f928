import type { FakeServer } from '..';
import { buildPage } from '../responses';

export function addTimeOffRoutes(server: FakeServer): void {
  server.setHandler('get', '/timeoff/days', () => buildPage([]));
}
