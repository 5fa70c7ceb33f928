import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  ConfirmSheet,
  Inset,
} from '@/components/common';
import { useDeleteMessage } from '@/hooks/resources/useMessages';
import type { Message } from '@/services/api/schema';
import { ReadProgress } from './ReadProgress';

/** The read receipts and Delete. It renders nothing for a recipient. */
export function SenderActions({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteMessage(message.id);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {message.allowedActions.includes('list_recipients') && (
        <Card>
          <ReadProgress message={message} />
          <Button
            variant="secondary"
            label={t('messages.receipts.open')}
            onPress={() =>
              navigation.navigate('MessageRecipients', {
                messageId: message.id,
              })
            }
          />
        </Card>
      )}
      {message.allowedActions.includes('delete') && (
        <Button
          variant="dangerLink"
          icon="trash-2"
          label={t('messages.deletion.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && !deletion.isSuccess && (
        <ConfirmSheet
          isDestructive
          title={t('messages.deletion.title')}
          message={t('messages.deletion.consequence')}
          confirmLabel={t('messages.deletion.confirm')}
          mutation={deletion}
          onConfirm={() =>
            deletion.mutate(undefined, { onSuccess: () => navigation.goBack() })
          }
          onClose={() => setIsConfirming(false)}
        >
          <Inset>
            <AppText variant="strong">{message.subject}</AppText>
          </Inset>
        </ConfirmSheet>
      )}
    </>
  );
}
