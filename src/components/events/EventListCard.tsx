import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  DateBlock,
  Icon,
  MetaRow,
  Row,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import type { Event } from '@/services/api/schema';
import { getDate } from '@/utils/dates';
import { useEventText } from './useEventText';

/** An event in the admin's list, with its units. */
export function EventListCard({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useOrganization();
  const { timeText, unitsText } = useEventText(event);
  return (
    <Card
      accent={event.isCancelled ? 'gray' : 'amber'}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <Row>
        <DateBlock date={getDate(event.start, timeZone)} />
        <Column gap={4} isFlexible>
          <Row isWrapping gap={6}>
            <AppText variant="strong">{event.title}</AppText>
            {event.isCancelled && (
              <Badge tone="red" label={t('events.cancelled')} />
            )}
          </Row>
          <MetaRow icon="clock" text={timeText} />
          <MetaRow icon="users" text={unitsText} />
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}
