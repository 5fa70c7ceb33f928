import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  IconTile,
  ListGroup,
  ListRow,
} from '@/components/common';
import {
  useCreateCalendarSubscription,
  useDeleteCalendarSubscription,
} from '@/hooks/resources/useCalendarSubscription';

interface SubscriptionActionsProps {
  /** Receives the new address, or null when the subscription is turned off. */
  onFeedUrlChange: (feedUrl: string | null) => void;
}

export function SubscriptionActions({
  onFeedUrlChange,
}: SubscriptionActionsProps): ReactNode {
  const { t } = useTranslation();
  const replacement = useCreateCalendarSubscription();
  const deletion = useDeleteCalendarSubscription();
  const [pendingAction, setPendingAction] = useState<
    'replace' | 'turnOff' | null
  >(null);

  function finishAction(feedUrl: string | null): void {
    setPendingAction(null);
    onFeedUrlChange(feedUrl);
  }

  function confirmAction(): void {
    if (pendingAction === 'replace')
      replacement.mutate(undefined, {
        onSuccess: ({ url }) => finishAction(url),
      });
    else deletion.mutate(undefined, { onSuccess: () => finishAction(null) });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="refresh-cw" />}
          title={t('events.calendar.replace.action')}
          subtitle={t('events.calendar.replace.hint')}
          onPress={() => setPendingAction('replace')}
        />
        <ListRow
          leading={<IconTile icon="slash" tone="red" />}
          title={t('events.calendar.turnOff.action')}
          subtitle={t('events.calendar.turnOff.hint')}
          onPress={() => setPendingAction('turnOff')}
        />
      </ListGroup>
      {pendingAction && (
        <ConfirmSheet
          isDestructive
          title={t(`events.calendar.${pendingAction}.title`)}
          message={t(`events.calendar.${pendingAction}.consequence`)}
          confirmLabel={t(`events.calendar.${pendingAction}.confirm`)}
          mutation={pendingAction === 'replace' ? replacement : deletion}
          onConfirm={confirmAction}
          onClose={() => setPendingAction(null)}
        />
      )}
    </>
  );
}
