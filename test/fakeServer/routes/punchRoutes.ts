import type { FakeServer } from '..';

export function addPunchRoutes(server: FakeServer): void {
  void server;
}
