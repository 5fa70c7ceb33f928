import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ConfirmSheet,
  IconTile,
  Inset,
  ListGroup,
  ListRow,
} from '@/components/common';
import { useCancelEvent } from '@/hooks/resources/useEvents';
import { useFormatter } from '@/hooks/useFormatter';
import type { Event } from '@/services/api/schema';

export function EventActions({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const cancellation = useCancelEvent(event.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <>
      <ListGroup>
        {event.allowedActions.includes('edit') && (
          <ListRow
            leading={<IconTile icon="edit-2" />}
            title={t('events.edit')}
            subtitle={t('events.editHint')}
            onPress={() =>
              navigation.navigate('EventForm', { eventId: event.id })
            }
          />
        )}
        {event.allowedActions.includes('cancel') && (
          <ListRow
            leading={<IconTile icon="x-circle" tone="red" />}
            title={t('events.cancellation.action')}
            subtitle={t('events.cancellation.hint')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListGroup>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('events.cancellation.title')}
          message={t('events.cancellation.consequence')}
          confirmLabel={t('events.cancellation.action')}
          cancelLabel={t('events.cancellation.keep')}
          mutation={cancellation}
          onConfirm={() =>
            cancellation.mutate(undefined, { onSuccess: closeSheet })
          }
          onClose={closeSheet}
        >
          <Inset>
            <AppText variant="strong">{event.title}</AppText>
            <AppText variant="small" color="gray">
              {formatter.formatDateTime(event.start)}
            </AppText>
          </Inset>
        </ConfirmSheet>
      )}
    </>
  );
}
