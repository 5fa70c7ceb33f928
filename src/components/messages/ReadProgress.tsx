import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, MetaRow, ProgressBar } from '@/components/common';
import type { Message } from '@/services/api/schema';

/** Shows a message's sender how many of its recipients have read it. */
export function ReadProgress({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { readCount = 0, recipientCount } = message;
  const isReadByAll = readCount === recipientCount;
  return (
    <Column gap={8}>
      <MetaRow
        icon={isReadByAll ? 'check-circle' : 'eye'}
        color={isReadByAll ? 'green' : undefined}
        text={t('messages.receipts.progress', { readCount, recipientCount })}
      />
      <ProgressBar
        segments={[
          {
            fraction: readCount / recipientCount,
            tone: isReadByAll ? 'green' : 'blue',
          },
        ]}
      />
    </Column>
  );
}
