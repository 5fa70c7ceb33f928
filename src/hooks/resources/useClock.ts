import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePunchQueue } from '@/contexts/PunchQueueContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import {
  type ApiQuery,
  type QueryResult,
  useApiQuery,
} from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type { ClockStatus, PunchKind } from '@/services/api/schema';
import type { DevicePosition } from '@/services/device/location';
import type { PunchDraft } from '@/services/punchQueue/entryStore';

/** A tap this soon after a punch is the second half of a double tap. */
const doubleTapWindowMs = 2500;

export function buildClockStatusQuery(): ApiQuery<ClockStatus> {
  return {
    queryKey: ['clockStatus'],
    topics: ['timecard', 'member_shifts', 'organization'],
    isPersisted: true,
    load: (api) => unwrapResponse(api.GET('/clock')),
  };
}

export function useClockStatus(): QueryResult<ClockStatus> {
  return useApiQuery(buildClockStatusQuery());
}

interface PunchRequest {
  kind: PunchKind;
  /** The time of an "out" that the member enters afterwards. */
  reportedTime?: string;
  readPosition?: () => Promise<DevicePosition | null>;
}

interface PunchRecorder {
  recordPunch: (request: PunchRequest) => Promise<void>;
  /** The punch just stored, for as long as further taps are ignored. */
  recentPunch: PunchDraft | null;
  /** The last tap could not be stored, so it made no punch. */
  hasFailed: boolean;
}

export function usePunchRecorder(
  onStored: (punch: PunchDraft) => void,
): PunchRecorder {
  const queue = usePunchQueue();
  const { createId } = useServices();
  const isLocked = useRef(false);
  const [recentPunch, setRecentPunch] = useState<PunchDraft | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!recentPunch) return;
    const timer = setTimeout(() => {
      isLocked.current = false;
      setRecentPunch(null);
    }, doubleTapWindowMs);
    return () => clearTimeout(timer);
  }, [recentPunch]);

  async function recordPunch({
    kind,
    reportedTime,
    readPosition,
  }: PunchRequest): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    const punch = {
      clientId: createId(),
      kind,
      deviceTime: reportedTime ?? new Date().toISOString(),
      isReported: !!reportedTime,
    };
    try {
      await queue.enqueuePunch(punch, readPosition?.());
    } catch {
      isLocked.current = false;
      setHasFailed(true);
      return;
    }
    setHasFailed(false);
    setRecentPunch(punch);
    onStored(punch);
  }

  return { recordPunch, recentPunch, hasFailed };
}

/** Returns the function that removes refused or unreadable punches from this phone. */
export function useDiscardPunches(): (clientIds: string[]) => Promise<void> {
  const { t } = useTranslation();
  const queue = usePunchQueue();
  const showToast = useShowToast();
  return (clientIds) =>
    queue
      .removeEntries(clientIds)
      .catch(() => showToast('failure', t('common.errors.internal')));
}
