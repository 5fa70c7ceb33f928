import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormField, FormScreen, TextField } from '@/components/common';
import { toAudience } from '@/components/members/audienceValues';
import { AttachmentsCard } from '@/components/messages/AttachmentsCard';
import { AudienceCard } from '@/components/messages/AudienceCard';
import {
  type ComposeValues,
  emptyComposeValues,
} from '@/components/messages/composeValues';
import { useShowToast } from '@/contexts/ToastContext';
import { useAttachmentUploads } from '@/hooks/resources/useAttachments';
import {
  useRecipientCount,
  useSendMessage,
} from '@/hooks/resources/useMessages';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import type { ScreenProps } from '@/navigation/types';

export function ComposeMessageScreen({
  navigation,
}: ScreenProps<'ComposeMessage'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const id = useNewRecordId();
  const mutation = useSendMessage();
  const attachments = useAttachmentUploads();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: emptyComposeValues,
  });
  const [audienceKind, unitIds, members] = useWatch({
    control,
    name: ['audienceKind', 'unitIds', 'members'],
  });
  const audience = toAudience({ audienceKind, unitIds, members });
  const recipientCount = useRecipientCount(audience).data?.count;

  function sendMessage({ subject, body }: ComposeValues): void {
    const { attachmentIds } = attachments;
    if (attachmentIds)
      mutation.mutate({ id, audience, subject, body, attachmentIds });
    else showToast('failure', t('messages.attachments.unfinished'));
  }

  return (
    <FormScreen
      title={t('messages.compose.title')}
      submitLabel={
        recipientCount
          ? t('messages.compose.sendTo', { count: recipientCount })
          : t('messages.compose.send')
      }
      mutation={mutation}
      control={control}
      isDirty={formState.isDirty || attachments.uploads.length > 0}
      onSubmit={handleSubmit(sendMessage)}
      onSaved={() => navigation.replace('MessageDetail', { messageId: id })}
    >
      <AudienceCard control={control} recipientCount={recipientCount} />
      <Card>
        <FormField control={control} name="subject" isRequired>
          {(field) => (
            <TextField
              label={t('messages.compose.subject')}
              maxLength={200}
              {...field}
            />
          )}
        </FormField>
        <FormField control={control} name="body" isRequired>
          {(field) => (
            <TextField
              multiline
              label={t('messages.compose.body')}
              maxLength={10_000}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <AttachmentsCard {...attachments} />
    </FormScreen>
  );
}
