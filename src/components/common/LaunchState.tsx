import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { spacing, useTheme } from '@/theme';
import { ErrorState } from './EmptyState';
import { Column } from './Layout';
import { Logo } from './Logo';

/** Fills the window while a member's first data loads, before there is a navigator. */
export function LaunchState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column
      isFlexible
      align="center"
      justify="center"
      gap={spacing.sectionGap}
      style={{ backgroundColor: useTheme().colors.background }}
    >
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <>
          <Logo />
          <ActivityIndicator aria-label={t('common.loading')} />
        </>
      )}
    </Column>
  );
}
