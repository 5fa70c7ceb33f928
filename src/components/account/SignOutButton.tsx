import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Notice } from '@/components/common';
import { useSession } from '@/contexts/SessionContext';
import { useUnsentPunchCount } from '@/hooks/useUnsentPunchCount';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const unsentPunchCount = useUnsentPunchCount();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerLink"
        icon="log-out"
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('account.signOut.title')}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.action')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        >
          {unsentPunchCount > 0 && (
            <Notice
              tone="amber"
              text={t('account.signOut.unsentPunches', {
                count: unsentPunchCount,
              })}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
