import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import {
  type ApiQuery,
  type PagedQueryResult,
  type QueryResult,
  useApiQuery,
  usePagedApiQuery,
} from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type {
  MemberBalances,
  PtoAdjustmentInput,
  PtoBalance,
  PtoLedgerEntry,
  PtoOverview,
} from '@/services/api/schema';

/** Without `memberId` it is the signed-in member's, which is kept for offline reads. */
export function buildPtoQuery(memberId?: string): ApiQuery<PtoOverview> {
  return {
    queryKey: ['pto', memberId ?? 'own'],
    topics: ['pto', 'organization'],
    isPersisted: !memberId,
    load: (api) =>
      unwrapResponse(api.GET('/pto', { params: { query: { memberId } } })),
  };
}

export function usePto(memberId?: string): QueryResult<PtoOverview> {
  return useApiQuery(buildPtoQuery(memberId));
}

export function usePtoLedger(balance: {
  ptoTypeId: string;
  memberId?: string;
}): PagedQueryResult<PtoLedgerEntry> {
  return usePagedApiQuery({
    queryKey: ['ptoLedger', balance],
    topics: ['pto'],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/pto/ledger', { params: { query: { ...balance, cursor } } }),
      ),
  });
}

export function useMemberBalances(
  search: string | undefined,
): PagedQueryResult<MemberBalances> {
  return usePagedApiQuery({
    queryKey: ['memberBalances', search],
    topics: ['pto', 'members', 'organization'],
    keepsPreviousData: true,
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/pto/balances', {
          params: { query: { search, cursor } },
        }),
      ),
  });
}

export function useAdjustBalance(
  memberId: string,
): MutationResult<PtoBalance, PtoAdjustmentInput> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body) =>
      unwrapResponse(
        api.POST('/members/{id}/pto-adjustments', {
          params: { path: { id: memberId } },
          body,
        }),
      ),
    invalidatedTopics: ['pto', 'requests'],
    getSuccessMessage: () => t('timeOff.adjustment.saved'),
  });
}
