import { randomUUID } from 'node:crypto';
import type { Message } from '@/services/api/schema';
import type { FakeServer } from '..';
import { organizationId, parseTime } from '../builders';
import { buildPage, findRecord } from '../responses';

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    orgId: organizationId,
    senderId: 'grace',
    senderName: 'Grace Okafor',
    audience: { all: true },
    subject: 'Bridge closed',
    body: 'Use Mill Road.',
    sentAt: parseTime('01-07 15:00'),
    readBy: {},
    recipientCount: 2,
    attachments: [],
    allowedActions: ['mark_read'],
    ...overrides,
  };
}

/** A test calls this again to start with stored `messages`. */
export function addMessageRoutes(
  server: FakeServer,
  messages: Message[] = [],
): void {
  server.setHandler('get', '/messages', () => buildPage(messages));
  server.setHandler('get', '/messages/{id}', ({ id }) =>
    findRecord(messages, id),
  );
  server.setHandler('get', '/messages/unread-count', () => ({
    count: messages.filter(({ allowedActions }) =>
      allowedActions.includes('mark_read'),
    ).length,
  }));
  server.setHandler('post', '/messages', ({ body }) => {
    const message = buildMessage(body);
    messages.unshift(message);
    return message;
  });
  server.setHandler('post', '/messages/{id}/read', ({ id }) =>
    Object.assign(findRecord(messages, id), {
      readBy: { [server.member.id]: new Date().toISOString() },
      allowedActions: [],
    }),
  );
  server.setHandler('get', '/events', () => buildPage([]));
}
