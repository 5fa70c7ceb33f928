import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { unwrapResponse } from '@/services/api/client';
import type { Geofence } from '@/services/api/schema';

/** Saves the geofence of a unit, or without `unitId` the organization's. Null removes it. */
export function useSaveGeofence(
  unitId: string | undefined,
): MutationResult<unknown, Geofence | null> {
  const { t } = useTranslation();
  return useApiMutation<unknown, Geofence | null>({
    send: (api, geofence) =>
      unitId
        ? unwrapResponse(
            api.PATCH('/units/{id}', {
              params: { path: { id: unitId } },
              body: { geofence },
            }),
          )
        : unwrapResponse(api.PATCH('/organization', { body: { geofence } })),
    getSuccessMessage: (_, geofence) =>
      t(geofence ? 'clock.workAreas.saved' : 'clock.workAreas.removed'),
    invalidatedTopics: ['organization'],
  });
}
