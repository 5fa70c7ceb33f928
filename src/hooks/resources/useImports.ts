import { useQuery } from '@tanstack/react-query';
import { useApi } from '@/hooks/useApi';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { type QueryResult, toQueryOptions } from '@/hooks/useApiQuery';
import {
  type ApiClient,
  transferTimeoutMs,
  unwrapResponse,
} from '@/services/api/client';
import type {
  ImportColumnOverride,
  ImportDateOrder,
  ImportKind,
  ImportReport,
} from '@/services/api/schema';
import { buildUploadOptions } from '@/services/api/transfer';
import type { PickedFile } from '@/services/device/files';

export interface ImportSource {
  /** New for each pick, because a corrected file has the same name. */
  id: string;
  kind: ImportKind;
  file: PickedFile;
}

/** The admin's choices that change how the file is read. */
export interface ReadOptions {
  sheetName?: string;
  dateOrder?: ImportDateOrder;
  columns: ImportColumnOverride[];
}

export interface WriteOptions {
  sendInvitations: boolean;
  saveAsDrafts: boolean;
}

function sendImport(
  api: ApiClient,
  { kind, file }: ImportSource,
  options: ReadOptions & Partial<WriteOptions>,
  query: { dryRun: boolean },
): Promise<ImportReport> {
  return unwrapResponse(
    api.POST(`/imports/${kind}`, {
      params: { query },
      ...buildUploadOptions(file, {
        ...options,
        columns: JSON.stringify(options.columns),
      }),
    }),
  );
}

export function useImportPreview(
  source: ImportSource,
  options: ReadOptions,
): QueryResult<ImportReport> {
  return useQuery({
    ...toQueryOptions(useApi(transferTimeoutMs), {
      queryKey: ['importPreview', source.id, options],
      topics: [],
      keepsPreviousData: true,
      load: (api) => sendImport(api, source, options, { dryRun: true }),
    }),
    // Each fetch uploads the whole file, so none happens in the background.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useImportFile(
  source: ImportSource,
): MutationResult<ImportReport, ReadOptions & WriteOptions> {
  return useApiMutation({
    send: (api, options) => sendImport(api, source, options, { dryRun: false }),
    timeoutMs: transferTimeoutMs,
    showsRefusalAsToast: true,
  });
}
