import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
} from '@/components/common';
import { useQueueContents } from '@/contexts/PunchQueueContext';
import { useDiscardPunches } from '@/hooks/resources/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { isWaiting } from '@/services/punchQueue/entryStore';
import { RefusedPunchCard } from './RefusedPunchCard';

/** The punches that need the member's attention, because they cannot be sent as they are. */
export function FailedPunches(): ReactNode {
  const { t } = useTranslation();
  const discardPunches = useDiscardPunches();
  const { entries, unreadableClientIds } = useQueueContents();
  const refusedEntries = entries.filter((entry) => entry.state === 'refused');
  return (
    <>
      {unreadableClientIds.length > 0 && (
        <Notice
          tone="red"
          text={t('clock.queue.unreadable', {
            count: unreadableClientIds.length,
          })}
          action={{
            label: t('clock.queue.dismiss'),
            onPress: () => discardPunches(unreadableClientIds),
          }}
        />
      )}
      {refusedEntries.map((entry, index) => (
        <RefusedPunchCard
          key={entry.clientId}
          entry={entry}
          nextEntry={refusedEntries[index + 1]}
        />
      ))}
    </>
  );
}

/** The punches that are stored on the phone and not yet on the server. */
export function WaitingPunches(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { entries } = useQueueContents();
  return (
    <ListGroup>
      {entries.filter(isWaiting).map((entry) => (
        <ListRow
          key={entry.clientId}
          leading={<IconTile icon="upload-cloud" tone="gray" />}
          title={t(`clock.punchKinds.${entry.kind}`)}
          subtitle={formatter.formatDateTime(entry.deviceTime)}
          detail={<Badge label={t('clock.queue.notSent')} />}
        />
      ))}
    </ListGroup>
  );
}
