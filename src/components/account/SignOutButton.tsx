import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton, Notice } from '@/components/common';
import { useSession } from '@/contexts/SessionContext';
import { useUnsentPunchCount } from '@/hooks/device/useUnsentPunchCount';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const unsentPunchCount = useUnsentPunchCount();
  return (
    <ConfirmButton
      isDestructive
      icon="log-out"
      label={t('account.signOut.action')}
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      onConfirm={signOut}
    >
      {unsentPunchCount > 0 && (
        <Notice
          tone="amber"
          text={t('account.signOut.unsentPunches', {
            count: unsentPunchCount,
          })}
        />
      )}
    </ConfirmButton>
  );
}
