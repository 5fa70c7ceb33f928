import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Notice } from '@/components/common';
import { useSession } from '@/contexts/SessionContext';
import { useProblemText } from '@/hooks/useProblemText';
import { ApiError, hasErrorCode, NetworkError } from '@/services/api/errors';
import { StateMismatchError } from '@/services/signIn';

interface SignInNoticeProps {
  error: Error | null;
  onRetry: () => void;
}

/** Says how signing in works, or why the last attempt or session ended. */
export function SignInNotice({ error, onRetry }: SignInNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useProblemText();
  const { wasSessionRefused } = useSession();

  if (!error) {
    return wasSessionRefused ? (
      <Notice
        tone="amber"
        icon="lock"
        text={t('common.errors.unauthenticated')}
      />
    ) : (
      <Notice text={t('account.signIn.hint')} />
    );
  }
  if (error instanceof StateMismatchError)
    return <Notice tone="red" text={t('account.errors.sign_in_expired')} />;
  if (error instanceof ApiError && error.status < 500) {
    return (
      <>
        <Notice tone="red" text={describeError(error)} />
        {hasErrorCode(error, 'not_enrolled') && (
          <AppText variant="small" color="secondaryText" align="center">
            {t('account.signIn.notEnrolledHint')}
          </AppText>
        )}
      </>
    );
  }
  const hasToast =
    error instanceof NetworkError && error.kind === 'unreachable';
  return (
    <Notice
      tone="red"
      text={hasToast ? t('account.signIn.interrupted') : describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
