import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common';
import { useUnreadMessageCount } from '@/hooks/resources/useMessages';

/** A header button that opens Messages and shows the unread count. */
export function MessagesButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="mail"
      label={t('messages.title')}
      count={useUnreadMessageCount()}
      onPress={() => navigation.navigate('Messages')}
    />
  );
}
