import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { type QueryResult, useApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type { ShiftCount, ShiftList } from '@/services/api/schema';

export type DraftAction = 'publish' | 'discard';

/** Returns the first page, which is as many drafts as one request can publish. */
export function useDrafts(): QueryResult<ShiftList> {
  return useApiQuery({
    queryKey: ['drafts'],
    topics: ['organization_shifts'],
    load: (api) => unwrapResponse(api.GET('/shifts/drafts')),
  });
}

export function useDraftAction(
  action: DraftAction,
): MutationResult<ShiftCount, string[]> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, shiftIds) =>
      unwrapResponse(
        api.POST(`/shifts/drafts/${action}`, { body: { shiftIds } }),
      ),
    getSuccessMessage: (_, shiftIds) =>
      t(`schedule.drafts.${action}.done`, { count: shiftIds.length }),
  });
}
