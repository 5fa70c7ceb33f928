import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useApi } from '@/hooks/useApi';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { transferTimeoutMs, unwrapResponse } from '@/services/api/client';
import type { Attachment } from '@/services/api/schema';
import { buildUploadOptions, shareDownload } from '@/services/api/transfer';
import type { PickedFile } from '@/services/device/files';

type UploadState =
  | { status: 'uploading' }
  | { status: 'uploaded'; attachment: Attachment }
  | { status: 'failed'; error: unknown };

export type Upload = { key: string; file: PickedFile } & UploadState;

export interface AttachmentUploads {
  uploads: Upload[];
  /** Null while a file is uploading or has failed. */
  attachmentIds: string[] | null;
  addFile: (file: PickedFile) => void;
  retryUpload: (upload: Upload) => void;
  removeUpload: (upload: Upload) => void;
}

/** Uploads each file as it is added, so that sending the message is one small request. */
export function useAttachmentUploads(): AttachmentUploads {
  const api = useApi(transferTimeoutMs);
  const { createId } = useServices();
  const [uploads, setUploads] = useState<Upload[]>([]);

  async function sendFile({ key, file }: Upload): Promise<void> {
    const setUploadState = (state: UploadState): void =>
      setUploads((current) =>
        current.map((upload) =>
          upload.key === key ? { key, file, ...state } : upload,
        ),
      );

    setUploadState({ status: 'uploading' });
    try {
      const attachment = await unwrapResponse(
        api.POST('/attachments', buildUploadOptions(file)),
      );
      setUploadState({ status: 'uploaded', attachment });
    } catch (error) {
      setUploadState({ status: 'failed', error });
    }
  }

  const attachmentIds = uploads.flatMap((upload) =>
    upload.status === 'uploaded' ? upload.attachment.id : [],
  );
  return {
    uploads,
    attachmentIds:
      attachmentIds.length === uploads.length ? attachmentIds : null,
    addFile(file) {
      const upload: Upload = { key: createId(), file, status: 'uploading' };
      setUploads((current) => [...current, upload]);
      void sendFile(upload);
    },
    retryUpload: sendFile,
    removeUpload: ({ key }) =>
      setUploads((current) => current.filter((upload) => upload.key !== key)),
  };
}

export function useOpenAttachment({
  id,
  fileName,
  contentType,
}: Attachment): MutationResult<void> {
  const { files } = useServices();
  return useApiMutation({
    send: (api) =>
      shareDownload(
        files,
        { name: fileName, mimeType: contentType },
        api.GET('/attachments/{id}', {
          params: { path: { id } },
          parseAs: 'arrayBuffer',
        }),
      ),
    invalidatedTopics: [],
    showsRefusalAsToast: true,
    timeoutMs: transferTimeoutMs,
  });
}
