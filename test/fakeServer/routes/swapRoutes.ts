import type { FakeServer } from '..';

export function addSwapRoutes(server: FakeServer): void {
  void server;
}
