import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProblemText } from '@/hooks/useProblemText';
import { NetworkError } from '@/services/api/errors';
import { radii, type ToneName, useTheme } from '@/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: ToneName;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'blue',
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Column align="center" gap={8} style={styles.container}>
      <View
        style={[
          styles.circle,
          { backgroundColor: useTheme().tones[tone].fill },
        ]}
      >
        <Icon name={icon} size={40} color={tone} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText variant="small" color="secondaryText" align="center">
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

/** A failed read with nothing cached: the cause and Retry. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useProblemText();
  return (
    <EmptyState
      icon={error instanceof NetworkError ? 'wifi-off' : 'alert-circle'}
      tone="gray"
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={
        onRetry && {
          label: t('common.retry'),
          icon: 'refresh-cw',
          onPress: onRetry,
        }
      }
    />
  );
}

export function useNoResultsState(): EmptyStateProps {
  const { t } = useTranslation();
  return {
    icon: 'search',
    tone: 'gray',
    title: t('common.noResults'),
    message: t('common.noResultsHint'),
  };
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 20, paddingTop: 56, paddingBottom: 40 },
  circle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: radii.pill,
  },
  action: { minWidth: 200, maxWidth: '100%', marginTop: 12 },
});
