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
  server.setHandler('get', '/auth/organization', () => ({
    organizationCode: server.organization.code,
  }));
  server.setHandler('post', '/auth/token', () => ({
    token: `token-${server.member.id}`,
    organizationCode: server.organization.code,
    expiresAt: '2027-04-08T12:00:00Z',
  }));
  server.setHandler('post', '/auth/sign-out', () => undefined);
}
