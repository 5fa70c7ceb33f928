import { useTranslation } from 'react-i18next';
import type { RequestDecision } from '@/components/requests/RequestActions';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { type QueryResult, useApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type {
  operations,
  SwapAction,
  SwapColleagueOptionList,
  SwapInput,
  SwapPreview,
  SwapRequest,
  SwapShiftOptionList,
} from '@/services/api/schema';

type QueryParams<Operation extends keyof operations> =
  operations[Operation]['parameters']['query'];

export function useSwapColleagueOptions(
  query: QueryParams<'listSwapColleagueOptions'>,
): QueryResult<SwapColleagueOptionList> {
  return useApiQuery({
    queryKey: ['swapColleagueOptions', query],
    topics: ['members', 'organization_shifts'],
    keepsPreviousData: true,
    load: (api) =>
      unwrapResponse(
        api.GET('/swaps/colleague-options', { params: { query } }),
      ),
  });
}

export function useSwapShiftOptions(
  query: QueryParams<'listSwapShiftOptions'>,
): QueryResult<SwapShiftOptionList> {
  return useApiQuery({
    queryKey: ['swapShiftOptions', query],
    topics: ['requests', 'organization_shifts'],
    load: (api) =>
      unwrapResponse(api.GET('/swaps/shift-options', { params: { query } })),
  });
}

export function useSwapPreview(
  query: QueryParams<'previewSwap'>,
): QueryResult<SwapPreview> {
  return useApiQuery({
    queryKey: ['swapPreview', query],
    topics: ['organization', 'organization_shifts'],
    isEnabled:
      !!query.requesterShiftId &&
      (query.type === 'cover' || !!query.counterpartShiftId),
    load: (api) =>
      unwrapResponse(api.GET('/swaps/preview', { params: { query } })),
  });
}

export function useCreateSwap(): MutationResult<SwapRequest, SwapInput> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body: SwapInput) =>
      unwrapResponse(api.POST('/swaps', { body })),
    getSuccessMessage: ({ counterpartName }) =>
      counterpartName
        ? t('requests.form.sentTo', { name: counterpartName })
        : t('requests.form.sentToAnyone'),
  });
}

export function useSwapAction(
  id: string,
): MutationResult<SwapRequest, RequestDecision<SwapAction>> {
  const { t } = useTranslation();
  const params = { path: { id } };
  return useApiMutation({
    send: (api, { action, reason }: RequestDecision<SwapAction>) =>
      unwrapResponse(
        action === 'hide'
          ? api.POST('/swaps/{id}/hide', { params })
          : api.POST(`/swaps/{id}/${action}`, { params, body: { reason } }),
      ),
    getSuccessMessage: (_request, { action }) =>
      t(`requests.swap.results.${action}`),
    showsRefusalAsToast: true,
  });
}
