import type { FileService, PickedFile, SharedFile } from '../device/files';
import { unwrapResponse } from './client';
import { ApiError } from './errors';
import type { TableFormat } from './schema';

const maxUploadBytes = 10 * 1024 * 1024;

export const tableMimeTypes: Record<TableFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/**
 * Returns the request options that send `file` as the multipart field "file", with those of `fields` that have a value.
 * It throws the server's refusal for a file over the limit, because a phone reads the whole file into memory to send it.
 */
export function buildUploadOptions(
  file: PickedFile,
  fields: Record<string, string | boolean | undefined> = {},
): {
  body: { file: string };
  bodySerializer: () => FormData;
} {
  if (file.sizeBytes > maxUploadBytes)
    throw new ApiError(413, {
      code: 'too_large',
      reason: `file has ${file.sizeBytes} bytes, maximum is ${maxUploadBytes}`,
      params: {},
    });

  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value !== undefined) form.append(name, String(value));
  // On a phone the file part is named after the document picker's temporary copy.
  form.append('fileName', file.name);
  form.append('file', file.content);
  return { body: { file: file.name }, bodySerializer: () => form };
}

/** Opens the share sheet with the body of a call that was made with `parseAs: 'arrayBuffer'`. */
export async function shareDownload(
  files: FileService,
  description: Omit<SharedFile, 'content'>,
  call: Promise<{ data?: ArrayBuffer }>,
): Promise<void> {
  await files.shareFile({
    ...description,
    content: await unwrapResponse(call),
  });
}
