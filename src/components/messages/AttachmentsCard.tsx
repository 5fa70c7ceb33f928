import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import {
  AppText,
  Button,
  Card,
  Column,
  Field,
  IconButton,
  IconTile,
  ListRow,
  Notice,
  Row,
} from '@/components/common';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type {
  AttachmentUploads,
  Upload,
} from '@/hooks/resources/useAttachments';
import { useProblemText } from '@/hooks/useProblemText';
import { ApiError } from '@/services/api/errors';
import { AttachmentRow } from './AttachmentRow';

const maxAttachmentCount = 5;
const acceptedMimeTypes = ['application/pdf', 'image/png', 'image/jpeg'];

/** The files of a message that is being written. */
export function AttachmentsCard({
  uploads,
  addFile,
  retryUpload,
  removeUpload,
}: AttachmentUploads): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const showToast = useShowToast();

  async function pickFile(): Promise<void> {
    try {
      const file = await files.pickFile(acceptedMimeTypes);
      if (file) addFile(file);
    } catch {
      showToast('failure', t('messages.attachments.unreadable'));
    }
  }

  return (
    <Card>
      <Field
        isOptional
        label={t('messages.attachments.title')}
        hint={t('messages.attachments.limits', { maxAttachmentCount })}
      >
        <Column>
          {uploads.map((upload) => (
            <UploadRow
              key={upload.key}
              upload={upload}
              onRetry={() => retryUpload(upload)}
              onRemove={() => removeUpload(upload)}
            />
          ))}
          <Button
            variant="secondary"
            icon="paperclip"
            label={t('messages.attachments.add')}
            isDisabled={uploads.length >= maxAttachmentCount}
            onPress={pickFile}
          />
        </Column>
      </Field>
    </Card>
  );
}

interface UploadRowProps {
  upload: Upload;
  onRetry: () => void;
  onRemove: () => void;
}

function UploadRow({ upload, onRetry, onRemove }: UploadRowProps): ReactNode {
  const { t } = useTranslation();
  const { name } = upload.file;
  const removeButton = (
    <IconButton
      icon="x"
      label={t('messages.attachments.remove', { name })}
      onPress={onRemove}
    />
  );

  if (upload.status === 'uploaded')
    return (
      <AttachmentRow attachment={upload.attachment} trailing={removeButton} />
    );
  return (
    <Column gap={0}>
      <ListRow
        leading={
          <IconTile
            icon="file"
            tone={upload.status === 'failed' ? 'red' : 'gray'}
          />
        }
        title={name}
        subtitle={
          upload.status === 'uploading' && (
            <Row gap={8}>
              <ActivityIndicator size={14} aria-hidden />
              <AppText variant="small" color="secondaryText">
                {t('messages.attachments.uploading')}
              </AppText>
            </Row>
          )
        }
        trailing={removeButton}
      />
      {upload.status === 'failed' && (
        <UploadFailure error={upload.error} onRetry={onRetry} />
      )}
    </Column>
  );
}

function UploadFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useProblemText();
  const isFileRefused = error instanceof ApiError && error.status < 500;
  return (
    <Notice
      tone="red"
      text={describeError(error)}
      action={
        isFileRefused
          ? undefined
          : { label: t('common.retry'), onPress: onRetry }
      }
    />
  );
}
