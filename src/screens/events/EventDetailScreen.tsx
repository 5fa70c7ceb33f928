import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Column,
  Divider,
  MetaRow,
  NoteInset,
  Notice,
  QueryContent,
  Row,
  Screen,
  TimeZoneNote,
} from '@/components/common';
import { EventActions } from '@/components/events/EventActions';
import { useEventText } from '@/components/events/useEventText';
import { useEventWithFallback } from '@/hooks/resources/useEvents';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import type { Event } from '@/services/api/schema';

export function EventDetailScreen({
  route,
}: ScreenProps<'EventDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useEventWithFallback(route.params.eventId);
  return (
    <Screen title={t('events.detailTitle')}>
      <QueryContent
        query={query}
        skeleton={{ blockHeights: [220], rowCount: 0 }}
      >
        {(event) => (
          <>
            {event.isCancelled && (
              <Notice
                tone="red"
                icon="x-circle"
                text={t('events.cancellation.notice')}
              />
            )}
            <EventSummary event={event} />
            <EventActions event={event} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function EventSummary({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { unitsText } = useEventText(event);
  return (
    <Card accent={event.isCancelled ? 'gray' : 'amber'}>
      <AppText role="heading" variant="heading" selectable>
        {event.title}
      </AppText>
      <Row isWrapping>
        {(['start', 'end'] as const).map((bound) => (
          <Column key={bound} gap={2} isFlexible>
            <AppText variant="caption" color="secondaryText">
              {t(`events.${bound}`)}
            </AppText>
            <AppText variant="figure">
              {formatter.formatTime(event[bound])}
            </AppText>
            <AppText variant="small" color="secondaryText">
              {formatter.formatDateOf(event[bound])}
            </AppText>
          </Column>
        ))}
      </Row>
      <Divider />
      {event.location !== '' && (
        <MetaRow icon="map-pin" text={event.location} />
      )}
      <MetaRow icon="users" text={unitsText} />
      <TimeZoneNote />
      <NoteInset text={event.notes} />
    </Card>
  );
}
