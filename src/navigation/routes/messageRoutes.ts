import { CalendarSubscriptionScreen } from '@/screens/calendar/CalendarSubscriptionScreen';
import { EventDetailScreen } from '@/screens/events/EventDetailScreen';
import { EventFormScreen } from '@/screens/events/EventFormScreen';
import { EventsScreen } from '@/screens/events/EventsScreen';
import { ComposeMessageScreen } from '@/screens/messages/ComposeMessageScreen';
import { MessageDetailScreen } from '@/screens/messages/MessageDetailScreen';
import { MessageRecipientsScreen } from '@/screens/messages/MessageRecipientsScreen';
import { MessagesScreen } from '@/screens/messages/MessagesScreen';
import type { RouteTable } from '../types';

export type MessageParamList = {
  Messages: undefined;
  MessageDetail: { messageId: string };
  MessageRecipients: { messageId: string };
  ComposeMessage: undefined;
  Events: undefined;
  EventDetail: { eventId: string };
  EventForm: { eventId?: string } | undefined;
  CalendarSubscription: undefined;
};

export const messageRoutes: RouteTable<MessageParamList> = {
  Messages: { component: MessagesScreen },
  MessageDetail: { component: MessageDetailScreen },
  MessageRecipients: { component: MessageRecipientsScreen },
  ComposeMessage: { component: ComposeMessageScreen, isModal: true },
  Events: { component: EventsScreen },
  EventDetail: { component: EventDetailScreen },
  EventForm: { component: EventFormScreen, isModal: true },
  CalendarSubscription: { component: CalendarSubscriptionScreen },
};
