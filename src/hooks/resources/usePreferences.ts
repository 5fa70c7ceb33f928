import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDisplaySettings } from '@/contexts/DisplaySettingsContext';
import { useIsForeground } from '@/hooks/device/useIsForeground';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useApi } from '@/hooks/useApi';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import {
  type ApiQuery,
  type QueryResult,
  useGlobalApiQuery,
} from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type { Preferences, PreferencesInput } from '@/services/api/schema';

const preferencesQuery: ApiQuery<Preferences> = {
  queryKey: ['preferences'],
  topics: ['preferences'],
  isPersisted: true,
  load: (api) => unwrapResponse(api.GET('/prefs')),
};

/** Stays current whichever screen is open, because reminders depend on it. */
export function usePreferences(): QueryResult<Preferences> {
  return useGlobalApiQuery(preferencesQuery);
}

export function useUpdatePreferences(): MutationResult<void, PreferencesInput> {
  const queryClient = useQueryClient();
  return useApiMutation({
    async send(api, body: PreferencesInput) {
      const preferences = await unwrapResponse(api.PUT('/prefs', { body }));
      queryClient.setQueryData(preferencesQuery.queryKey, preferences);
    },
    invalidatedTopics: ['preferences'],
    showsRefusalAsToast: true,
  });
}

/**
 * Sends this phone's locale whenever the app opens, so pushes and mail follow the phone last used.
 * It does not react to the server's value, or two phones would overwrite each other without end.
 */
export function useLocaleSync(): void {
  const api = useApi();
  const { language, uses24HourClock } = useDisplaySettings();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    // After a failure, the next return to the foreground tries again.
    if (isForeground && isOnline)
      void Promise.allSettled([
        api.PUT('/prefs', { body: { language, uses24HourClock } }),
      ]);
  }, [api, language, uses24HourClock, isForeground, isOnline]);
}
