import { useTranslation } from 'react-i18next';
import type { RequestDecision } from '@/components/requests/RequestActions';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import {
  type PagedApiQuery,
  type PagedQueryResult,
  usePagedApiQuery,
} from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type {
  Bid,
  BidAction,
  BidInput,
  OpenShiftFilter,
  Shift,
} from '@/services/api/schema';

export function buildOpenShiftsQuery(
  filter: OpenShiftFilter,
): PagedApiQuery<Shift> {
  return {
    queryKey: ['openShifts', filter],
    // The member's shifts, time off and positions decide which shifts they can bid on.
    topics: ['open_shifts', 'member_shifts', 'pto', 'members', 'organization'],
    isPersisted: true,
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/shifts/open', { params: { query: { filter, cursor } } }),
      ),
  };
}

export function useOpenShifts(
  filter: OpenShiftFilter,
): PagedQueryResult<Shift> {
  return usePagedApiQuery(buildOpenShiftsQuery(filter));
}

export function useShiftBids(shiftId: string): PagedQueryResult<Bid> {
  return usePagedApiQuery({
    queryKey: ['shiftBids', shiftId],
    topics: ['requests', 'organization_shifts', 'organization'],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/shifts/{id}/bids', {
          params: { path: { id: shiftId }, query: { cursor } },
        }),
      ),
  });
}

export function useCreateBid(): MutationResult<Bid, BidInput> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body: BidInput) => unwrapResponse(api.POST('/bids', { body })),
    getSuccessMessage: () => t('bids.placed'),
    showsRefusalAsToast: true,
  });
}

export function useBidAction(
  bidId: string,
): MutationResult<Bid, RequestDecision<BidAction>> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, { action, reason }: RequestDecision<BidAction>) =>
      unwrapResponse(
        api.POST(`/bids/{id}/${action}`, {
          params: { path: { id: bidId } },
          body: { reason },
        }),
      ),
    getSuccessMessage: (bid, { action }) =>
      t(`bids.results.${action}`, { name: bid.memberName }),
    showsRefusalAsToast: true,
  });
}
