import type { RouteTable } from '../types';

export type MessageParamList = {
  Messages: undefined;
  MessageDetail: { messageId: string };
  ComposeMessage: undefined;
  Events: undefined;
  EventDetail: { eventId: string };
  EventForm: { eventId?: string } | undefined;
  CalendarSubscription: undefined;
};

export const messageRoutes: Partial<RouteTable<MessageParamList>> = {};
