import { type PagedQueryResult, usePagedApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type { AuditEntry, AuditKind } from '@/services/api/schema';
import type { DateRange } from '@/utils/dates';

export interface AuditFilter {
  memberId?: string;
  kind?: AuditKind;
  dates?: DateRange;
}

export function useAuditLog({
  memberId,
  kind,
  dates,
}: AuditFilter): PagedQueryResult<AuditEntry> {
  const query = { memberId, kind, ...dates };
  return usePagedApiQuery({
    queryKey: ['auditLog', query],
    topics: [
      'organization',
      'members',
      'organization_shifts',
      'requests',
      'pto',
      'timecard',
      'events',
    ],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/audit-entries', { params: { query: { ...query, cursor } } }),
      ),
  });
}

export function useShiftHistory(shiftId: string): PagedQueryResult<AuditEntry> {
  return usePagedApiQuery({
    queryKey: ['shiftHistory', shiftId],
    topics: ['organization_shifts', 'requests'],
    loadPage: (api, cursor) =>
      unwrapResponse(
        api.GET('/shifts/{id}/history', {
          params: { path: { id: shiftId }, query: { cursor } },
        }),
      ),
  });
}
