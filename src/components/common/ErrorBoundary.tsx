import * as SplashScreen from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { removePersistedQueries } from '@/services/queryCache';
import { useTheme } from '@/theme';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render with a way to start it again. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RenderErrorState onReload={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function RenderErrorState({ onReload }: { onReload: () => void }): ReactNode {
  const { t } = useTranslation();
  const { storage } = useServices();
  // Cached data may be the cause. The session and the punch queue are stored apart from it.
  const reloadWithoutCache = (): Promise<void> =>
    removePersistedQueries(storage).finally(onReload);

  return (
    <Column
      isFlexible
      justify="center"
      onLayout={SplashScreen.hide}
      style={{ backgroundColor: useTheme().colors.background }}
    >
      <EmptyState
        icon="alert-triangle"
        tone="amber"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{
          label: t('common.crash.reload'),
          onPress: reloadWithoutCache,
        }}
      />
    </Column>
  );
}
