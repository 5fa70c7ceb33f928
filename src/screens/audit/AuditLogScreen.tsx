import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditFilters } from '@/components/audit/AuditFilters';
import { AuditLogRow } from '@/components/audit/AuditLogRow';
import { buildLogRows } from '@/components/audit/logRows';
import { QueryList, Screen, TimeZoneNote } from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { type AuditFilter, useAuditLog } from '@/hooks/resources/useAuditLog';
import type { ScreenProps } from '@/navigation/types';

export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useOrganization();
  const [filter, setFilter] = useState<AuditFilter>({
    memberId: route.params?.memberId,
  });
  const log = useAuditLog(filter);
  const rows = useMemo(
    () => buildLogRows(log.data ?? [], timeZone),
    [log.data, timeZone],
  );

  return (
    <Screen title={t('audit.title')}>
      <QueryList
        query={log}
        items={rows}
        getKey={(row) => row.entry.id}
        renderItem={(row) => <AuditLogRow row={row} />}
        gap={0}
        header={
          <>
            <AuditFilters filter={filter} onChange={setFilter} />
            <TimeZoneNote />
          </>
        }
        // The log starts with the organization's creation, so only a filter can leave it empty.
        empty={{
          icon: 'search',
          tone: 'gray',
          title: t('audit.empty.title'),
          message: t('audit.empty.message'),
          action: {
            label: t('audit.empty.action'),
            onPress: () => setFilter({}),
          },
        }}
      />
    </Screen>
  );
}
