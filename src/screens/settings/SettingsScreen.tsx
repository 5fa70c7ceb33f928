import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '@/components/account/SignOutButton';
import {
  AppText,
  QueryFallback,
  Screen,
  ScrollContent,
  SectionHeader,
  StaleNotice,
} from '@/components/common';
import { NotificationSetupNotice } from '@/components/notifications/NotificationSetupNotice';
import { CategorySettings } from '@/components/settings/CategorySettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { ShiftSettings } from '@/components/settings/ShiftSettings';
import { useServices } from '@/contexts/ServicesContext';
import { usePreferences } from '@/hooks/resources/usePreferences';

/** Display settings and sign-out work without the server, so only the switches wait for the preferences. */
export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const query = usePreferences();
  return (
    <Screen title={t('settings.title')}>
      <ScrollContent onRefresh={query.refetch}>
        <StaleNotice query={query} />
        <NotificationSetupNotice />
        <SectionHeader title={t('settings.shifts')} />
        <ShiftSettings />
        <SectionHeader title={t('settings.alerts')} />
        {query.data ? (
          <CategorySettings preferences={query.data} />
        ) : (
          <QueryFallback query={query} />
        )}
        <SectionHeader title={t('settings.display')} />
        <DisplaySettings />
        <SignOutButton />
        <AppText variant="caption" color="secondaryText" align="center">
          {t('settings.version', { version: appVersion })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
