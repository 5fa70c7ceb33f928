import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, MetaRow } from '@/components/common';
import { AudienceFields } from '@/components/members/AudienceFields';
import { type ComposeValues } from './composeValues';

interface AudienceCardProps {
  control: Control<ComposeValues>;
  recipientCount: number | undefined;
}

export function AudienceCard({
  control,
  recipientCount,
}: AudienceCardProps): ReactNode {
  const { t } = useTranslation();

  function describeRecipients(): string {
    if (recipientCount === undefined)
      return t('messages.compose.unknownRecipientCount');
    return recipientCount === 0
      ? t('messages.compose.noRecipients')
      : t('messages.compose.recipientCount', { count: recipientCount });
  }

  return (
    <Card>
      <AudienceFields control={control} label={t('messages.compose.to')} />
      <MetaRow icon="users" text={describeRecipients()} />
    </Card>
  );
}
