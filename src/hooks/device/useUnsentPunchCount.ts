import { useQuery } from '@tanstack/react-query';
import { useQueueContents } from '@/contexts/PunchQueueContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import {
  countAllWaitingPunches,
  isWaiting,
} from '@/services/punchQueue/entryStore';

/** Counts the punches that wait to be sent: the member's own, or everyone's on this phone while signed out. */
export function useUnsentPunchCount(): number {
  const { storage } = useServices();
  const { session } = useSession();
  const { entries } = useQueueContents();
  const { data: deviceCount = 0 } = useQuery({
    queryKey: ['waitingPunchCount'],
    queryFn: () => countAllWaitingPunches(storage),
    enabled: !session,
  });
  return session ? entries.filter(isWaiting).length : deviceCount;
}
