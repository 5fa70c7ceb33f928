import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/hooks/useApi';
import {
  EntryStore,
  type QueueContents,
} from '@/services/punchQueue/entryStore';
import { PunchQueue } from '@/services/punchQueue/punchQueue';
import { invalidateTopics } from '@/services/queryCache';
import { useCurrentMember } from './MemberContext';
import { useServices } from './ServicesContext';
import { useShowToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

const emptyContents: QueueContents = { entries: [], unreadableClientIds: [] };

const PunchQueueContext = createContext<PunchQueue | null>(null);
const QueueContentsContext = createContext(emptyContents);

/** Sends the signed-in member's queued punches, whichever screen is open. */
export function PunchQueueProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const memberId = useCurrentMember().id;
  const api = useApi();
  const queryClient = useQueryClient();

  const queue = useMemo(
    () =>
      new PunchQueue(new EntryStore(storage, memberId), api, () =>
        invalidateTopics(queryClient, ['timecard']),
      ),
    [storage, memberId, api, queryClient],
  );
  const contents = useSyncExternalStore(queue.subscribe, queue.getContents);
  useRefusalToast(contents);

  useEffect(() => {
    queue.startSending();
    const unsubscribeFunctions = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isAvailable) => isAvailable && queue.retryNow()),
    );
    return () => {
      queue.stopSending();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [queue]);

  return (
    <PunchQueueContext value={queue}>
      <QueueContentsContext value={contents ?? emptyContents}>
        {children}
      </QueueContentsContext>
    </PunchQueueContext>
  );
}

/** A refusal can arrive hours after the tap was confirmed, while another screen is open. */
function useRefusalToast({ entries } = emptyContents): void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const refusedCount = entries.filter(
    (entry) => entry.state === 'refused',
  ).length;
  useEffect(() => {
    if (refusedCount > 0)
      showToast(
        'failure',
        t('clock.queue.refusalToast', { count: refusedCount }),
      );
  }, [refusedCount, showToast, t]);
}

export function usePunchQueue(): PunchQueue {
  return useRequiredContext(PunchQueueContext, 'PunchQueueContext');
}

/** Is empty while nobody is signed in. */
export function useQueueContents(): QueueContents {
  return use(QueueContentsContext);
}
