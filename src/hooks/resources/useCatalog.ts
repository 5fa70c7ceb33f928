import { useTranslation } from 'react-i18next';
import { useOrganization } from '@/contexts/MemberContext';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { useNewRecordId } from '@/hooks/useNewRecordId';
import { unwrapResponse } from '@/services/api/client';
import type {
  Position,
  PositionPatch,
  PtoType,
  PtoTypePatch,
  Unit,
} from '@/services/api/schema';

/** A catalog is one of the organization's lists of named records. */
export type CatalogKind = 'units' | 'positions' | 'ptoTypes';
export type CatalogRecord = Unit | Position | PtoType;
export type CatalogValues = { name: string } & PositionPatch & PtoTypePatch;

type CatalogChange =
  | { action: 'create'; values: CatalogValues }
  | { action: 'update'; id: string; values: CatalogValues }
  | { action: 'archive' | 'restore' | 'delete'; id: string };

const collectionPaths = {
  units: '/units',
  positions: '/positions',
  ptoTypes: '/pto-types',
} as const;

export function useCatalog(kind: CatalogKind): CatalogRecord[] {
  return useOrganization()[kind];
}

export function useChangeCatalog(
  kind: CatalogKind,
): MutationResult<unknown, CatalogChange> {
  const { t } = useTranslation();
  const newId = useNewRecordId();
  const collectionPath = collectionPaths[kind];
  const recordPath = `${collectionPath}/{id}` as const;

  return useApiMutation<unknown, CatalogChange>({
    send(api, change) {
      if (change.action === 'create')
        return unwrapResponse(
          api.POST(collectionPath, { body: { ...change.values, id: newId } }),
        );
      const params = { path: { id: change.id } };
      if (change.action === 'delete')
        return unwrapResponse(api.DELETE(recordPath, { params }));
      const body =
        change.action === 'update'
          ? change.values
          : { archived: change.action === 'archive' };
      return unwrapResponse(api.PATCH(recordPath, { params, body }));
    },
    getSuccessMessage: (_, { action }) => t(`organization.toasts.${action}`),
  });
}
