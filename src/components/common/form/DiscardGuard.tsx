import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';

/** Asks before the close button, Android back or an iOS swipe leaves a screen with unsaved input. */
export function DiscardGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.form.discardTitle')}
      message={t('common.form.discardMessage')}
      confirmLabel={t('common.form.discard')}
      cancelLabel={t('common.form.keepEditing')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
