import { useTranslation } from 'react-i18next';
import { useOrganization } from '@/contexts/MemberContext';
import { useServices } from '@/contexts/ServicesContext';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { useToday } from '@/hooks/useNow';
import { type ApiClient, transferTimeoutMs } from '@/services/api/client';
import type { ImportKind, TableFormat } from '@/services/api/schema';
import { shareDownload, tableMimeTypes } from '@/services/api/transfer';
import { type DateRange, toQueryRange } from '@/utils/dates';

interface TableRequest {
  kind: ImportKind;
  format: TableFormat;
}

/** `dates` and `unitId` apply to shifts. */
export interface ExportRequest extends TableRequest {
  dates: DateRange;
  unitId: string | null;
}

function useShareTable<Request extends TableRequest>(
  getBaseName: (request: Request) => string,
  downloadTable: (
    api: ApiClient,
    request: Request,
  ) => Promise<{ data?: ArrayBuffer }>,
): MutationResult<void, Request> {
  const { files } = useServices();
  return useApiMutation({
    send: (api, request) =>
      shareDownload(
        files,
        {
          name: `${getBaseName(request)}.${request.format}`,
          mimeType: tableMimeTypes[request.format],
        },
        downloadTable(api, request),
      ),
    invalidatedTopics: [],
    timeoutMs: transferTimeoutMs,
  });
}

export function useShareTemplate(): MutationResult<void, TableRequest> {
  const { t } = useTranslation();
  return useShareTable<TableRequest>(
    ({ kind }) => t(`imports.${kind}.templateFileName`),
    (api, query) =>
      api.GET('/imports/template', {
        params: { query },
        parseAs: 'arrayBuffer',
      }),
  );
}

export function useShareExport(): MutationResult<void, ExportRequest> {
  const { t } = useTranslation();
  const { timeZone } = useOrganization();
  const today = useToday();
  return useShareTable<ExportRequest>(
    ({ kind, dates }) =>
      t(`imports.${kind}.exportFileName`, { ...dates, today }),
    (api, { kind, format, dates, unitId }) =>
      kind === 'members'
        ? api.GET('/exports/members', {
            params: { query: { format } },
            parseAs: 'arrayBuffer',
          })
        : api.GET('/exports/shifts', {
            params: {
              query: {
                ...toQueryRange(dates, timeZone),
                unitId: unitId ?? undefined,
                format,
              },
            },
            parseAs: 'arrayBuffer',
          }),
  );
}
