import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedAddressCard } from '@/components/calendar/FeedAddressCard';
import { FeedIntroduction } from '@/components/calendar/FeedIntroduction';
import { SubscriptionActions } from '@/components/calendar/SubscriptionActions';
import {
  Button,
  ErrorNotice,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  QueryContent,
  Screen,
} from '@/components/common';
import {
  useCalendarSubscription,
  useCreateCalendarSubscription,
} from '@/hooks/resources/useCalendarSubscription';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';

export function CalendarSubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCalendarSubscription();
  const creation = useCreateCalendarSubscription();
  // The server returns the address once, and the app does not store it.
  const [feedUrl, setFeedUrl] = useState<string | null>(null);
  const isTurnedOff = query.data?.isActive === false && feedUrl === null;

  const footer = isTurnedOff && (
    <>
      <ErrorNotice error={creation.error} />
      <Button
        icon="link"
        label={t('events.calendar.create')}
        isLoading={creation.isPending}
        onPress={() =>
          creation.mutate(undefined, {
            onSuccess: ({ url }) => setFeedUrl(url),
          })
        }
      />
    </>
  );

  return (
    <Screen title={t('events.calendar.title')} footer={footer}>
      <QueryContent query={query} skeleton={{ rowCount: 3 }}>
        {({ lastFetchedAt }) => (
          <>
            {isTurnedOff ? (
              <FeedIntroduction />
            ) : (
              <SubscriptionStatus lastFetchedAt={lastFetchedAt} />
            )}
            {feedUrl !== null && <FeedAddressCard feedUrl={feedUrl} />}
            <Notice icon="lock" text={t('events.calendar.privacy')} />
            {!isTurnedOff && (
              <SubscriptionActions onFeedUrlChange={setFeedUrl} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function SubscriptionStatus({
  lastFetchedAt,
}: {
  lastFetchedAt: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  return (
    <ListGroup>
      {lastFetchedAt ? (
        <ListRow
          leading={<IconTile icon="check-circle" tone="green" />}
          title={t('events.calendar.connected')}
          subtitle={t('events.calendar.connectedHint', {
            elapsed: formatter.formatElapsed(lastFetchedAt, now),
          })}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="clock" tone="amber" />}
          title={t('events.calendar.waiting')}
          subtitle={t('events.calendar.waitingHint')}
        />
      )}
    </ListGroup>
  );
}
