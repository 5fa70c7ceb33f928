import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import {
  type PagedQueryResult,
  type QueryResult,
  useApiQuery,
  usePagedApiQuery,
} from '@/hooks/useApiQuery';
import { transferTimeoutMs, unwrapResponse } from '@/services/api/client';
import type {
  OutdatedPayPeriodList,
  PayrollExport,
  PayrollExportInput,
  PayrollExportPreview,
  TableFormat,
} from '@/services/api/schema';
import { shareDownload, tableMimeTypes } from '@/services/api/transfer';
import type { CalendarDate } from '@/utils/dates';
import { timecardTopics } from './useTimecard';

export function usePayrollExports(): PagedQueryResult<PayrollExport> {
  return usePagedApiQuery({
    queryKey: ['payrollExports'],
    topics: ['timecard'],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/payroll-exports', { params: { query: { cursor } } }),
      ),
  });
}

export function usePayrollExport(id: string): QueryResult<PayrollExport> {
  return useApiQuery({
    queryKey: ['payrollExport', id],
    topics: [],
    load: (api) =>
      unwrapResponse(
        api.GET('/payroll-exports/{id}', { params: { path: { id } } }),
      ),
  });
}

export function usePayrollExportPreview(
  period: CalendarDate,
): QueryResult<PayrollExportPreview> {
  return useApiQuery({
    queryKey: ['payrollExportPreview', period],
    topics: [...timecardTopics, 'members'],
    load: (api) =>
      unwrapResponse(
        api.GET('/payroll-export-preview', { params: { query: { period } } }),
      ),
  });
}

export function useOutdatedPayPeriods(): QueryResult<OutdatedPayPeriodList> {
  return useApiQuery({
    queryKey: ['outdatedPayPeriods'],
    topics: ['timecard'],
    load: (api) => unwrapResponse(api.GET('/outdated-pay-periods')),
  });
}

export function useCreatePayrollExport(): MutationResult<
  PayrollExport,
  PayrollExportInput
> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, body) => unwrapResponse(api.POST('/payroll-exports', { body })),
    invalidatedTopics: ['timecard'],
    getSuccessMessage: () => t('payroll.exports.created'),
  });
}

export function useSharePayrollExport(
  { id, summary }: PayrollExport,
  format: TableFormat,
): MutationResult<void> {
  const { files } = useServices();
  const name = `payroll-${summary.periodStart}-r${summary.revision}.${format}`;
  return useApiMutation({
    send: (api) =>
      shareDownload(
        files,
        { name, mimeType: tableMimeTypes[format] },
        api.GET('/payroll-exports/{id}/file', {
          params: { path: { id }, query: { format } },
          parseAs: 'arrayBuffer',
        }),
      ),
    invalidatedTopics: [],
    showsRefusalAsToast: true,
    timeoutMs: transferTimeoutMs,
  });
}
