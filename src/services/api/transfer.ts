import type { FileService, PickedFile, SharedFile } from '../device/files';
import { unwrapResponse } from './client';
import { ApiError } from './errors';

const maxUploadBytes = 10 * 1024 * 1024;

/**
 * Returns the request options that send `file` as the multipart field "file".
 * It throws the server's refusal for a file over the limit, because a phone reads the whole file into memory to send it.
 */
export function buildUploadOptions(file: PickedFile): {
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
