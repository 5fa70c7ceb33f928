import type { FakeServer } from '..';

export function addPreferenceRoutes(server: FakeServer): void {
  void server;
}
