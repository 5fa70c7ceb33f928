import { focusManager, onlineManager } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import type { Services } from '@/services/types';
import { DisplaySettingsProvider } from './DisplaySettingsContext';
import { QueryProvider } from './QueryProvider';
import { ServicesContext } from './ServicesContext';
import { SessionProvider } from './SessionContext';
import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from './ToastContext';

/** The contexts that exist whether or not anyone is signed in. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  useEffect(
    () =>
      onlineManager.setEventListener((setOnline) =>
        services.network.subscribe(setOnline),
      ),
    [services],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <DisplaySettingsProvider>
          <ThemeProvider>
            <ToastProvider>
              <SessionProvider>
                <ErrorBoundary>
                  <QueryProvider>{children}</QueryProvider>
                </ErrorBoundary>
              </SessionProvider>
            </ToastProvider>
          </ThemeProvider>
        </DisplaySettingsProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
