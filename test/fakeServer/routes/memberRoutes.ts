import type { FakeServer } from '..';
import { buildPage, findRecord } from '../responses';

export function addMemberRoutes(server: FakeServer): void {
  server.setHandler('get', '/me', () => server.member);
  server.setHandler('get', '/organization', () => server.organization);
  server.setHandler('get', '/members', () =>
    buildPage([server.member, ...server.colleagues]),
  );
  server.setHandler('get', '/members/{id}', ({ id }) =>
    findRecord([server.member, ...server.colleagues], id),
  );
  server.setHandler('post', '/auth/sign-out', () => undefined);
}
