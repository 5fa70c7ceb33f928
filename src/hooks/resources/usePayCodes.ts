import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { type QueryResult, useApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type { PayCodes } from '@/services/api/schema';

export function usePayCodes(): QueryResult<PayCodes> {
  return useApiQuery({
    queryKey: ['payCodes'],
    topics: ['organization'],
    load: (api) => unwrapResponse(api.GET('/pay-codes')),
  });
}

export function useSavePayCodes(): MutationResult<PayCodes, PayCodes> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body) => unwrapResponse(api.PUT('/pay-codes', { body })),
    invalidatedTopics: ['organization'],
    getSuccessMessage: () => t('payroll.codes.saved'),
  });
}
