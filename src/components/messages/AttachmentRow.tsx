import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import {
  Icon,
  IconTile,
  ListRow,
  type ListRowProps,
} from '@/components/common';
import { useOpenAttachment } from '@/hooks/resources/useAttachments';
import { useFormatter } from '@/hooks/useFormatter';
import type { Attachment } from '@/services/api/schema';
import type { Formatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';

function formatFileSize(formatter: Formatter, sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${formatter.formatNumber(kilobytes / 1024, 1)} MB`;
}

export function AttachmentRow({
  attachment,
  ...row
}: { attachment: Attachment } & Pick<
  ListRowProps,
  'trailing' | 'onPress'
>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isImage = attachment.contentType.startsWith('image/');
  return (
    <ListRow
      leading={
        <IconTile
          icon={isImage ? 'image' : 'file-text'}
          tone={isImage ? 'violet' : 'blue'}
        />
      }
      title={attachment.fileName}
      subtitle={joinDetails(
        isImage ? t('messages.attachments.image') : 'PDF',
        formatFileSize(formatter, attachment.sizeBytes),
      )}
      {...row}
    />
  );
}

/** Downloads the file on a tap and opens the share sheet. */
export function DownloadRow({
  attachment,
}: {
  attachment: Attachment;
}): ReactNode {
  const { t } = useTranslation();
  const download = useOpenAttachment(attachment);
  if (download.isPending)
    return (
      <AttachmentRow
        attachment={attachment}
        trailing={
          <ActivityIndicator size={20} aria-label={t('common.loading')} />
        }
      />
    );
  return (
    <AttachmentRow
      attachment={attachment}
      trailing={<Icon name="download" />}
      onPress={() => download.mutate()}
    />
  );
}
