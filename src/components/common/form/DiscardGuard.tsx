import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';
import { runAfterSheetDismissal } from '../sheetDismissal';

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
  const [isConfirmed, setIsConfirmed] = useState(false);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    setBlockedAction(data.action);
    setIsConfirmed(false);
  });

  useEffect(() => {
    if (!blockedAction || !isConfirmed) return;
    return runAfterSheetDismissal(() => navigation.dispatch(blockedAction));
  }, [blockedAction, isConfirmed, navigation]);

  if (!blockedAction || isConfirmed) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.form.discardTitle')}
      message={t('common.form.discardMessage')}
      confirmLabel={t('common.form.discard')}
      cancelLabel={t('common.form.keepEditing')}
      onConfirm={() => setIsConfirmed(true)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
