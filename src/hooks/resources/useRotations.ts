import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { type QueryResult, useApiQuery } from '@/hooks/useApiQuery';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import { unwrapResponse } from '@/services/api/client';
import type {
  Rotation,
  RotationCalendar,
  RotationCalendarInput,
  RotationInput,
  RotationPreset,
} from '@/services/api/schema';

export function useRotations(): QueryResult<Rotation[]> {
  return useApiQuery({
    queryKey: ['rotations'],
    topics: ['organization_shifts'],
    load: async (api) => (await unwrapResponse(api.GET('/rotations'))).items,
  });
}

export function useRotation(id: string): QueryResult<Rotation> {
  return useApiQuery({
    queryKey: ['rotation', id],
    topics: ['organization_shifts'],
    load: (api) =>
      unwrapResponse(api.GET('/rotations/{id}', { params: { path: { id } } })),
  });
}

export function useRotationPresets(): QueryResult<RotationPreset[]> {
  return useApiQuery({
    queryKey: ['rotationPresets'],
    topics: [],
    load: async (api) =>
      (await unwrapResponse(api.GET('/rotation-presets'))).items,
  });
}

export function useRotationCalendar(
  body: RotationCalendarInput,
): QueryResult<RotationCalendar> {
  return useApiQuery({
    queryKey: ['rotationCalendar', body],
    topics: [],
    keepsPreviousData: true,
    load: (api) => unwrapResponse(api.POST('/rotation-calendar', { body })),
  });
}

/** Edits the rotation with `id`, or creates one when it is undefined. */
export function useSaveRotation(
  id: string | undefined,
): MutationResult<Rotation, RotationInput> {
  const { t } = useTranslation();
  const newId = useNewRecordId();
  return useApiMutation({
    send: (api, body: RotationInput) =>
      id
        ? unwrapResponse(
            api.PATCH('/rotations/{id}', { params: { path: { id } }, body }),
          )
        : unwrapResponse(
            api.POST('/rotations', { body: { ...body, id: newId } }),
          ),
    getSuccessMessage: () => t('rotations.form.saved'),
  });
}

export function useSetRotationArchived(
  id: string,
): MutationResult<Rotation, boolean> {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, archived: boolean) =>
      unwrapResponse(
        api.PATCH('/rotations/{id}', {
          params: { path: { id } },
          body: { archived },
        }),
      ),
    getSuccessMessage: ({ archived }) =>
      t(archived ? 'rotations.archive.archived' : 'rotations.archive.restored'),
    showsRefusalAsToast: true,
  });
}
