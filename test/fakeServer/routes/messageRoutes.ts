import type { FakeServer } from '..';
import { buildPage } from '../responses';

export function addMessageRoutes(server: FakeServer): void {
  server.setHandler('get', '/messages', () => buildPage([]));
  server.setHandler('get', '/messages/unread-count', () => ({ count: 0 }));
  server.setHandler('get', '/events', () => buildPage([]));
}
