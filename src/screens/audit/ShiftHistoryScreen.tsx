import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditEntryRow } from '@/components/audit/AuditEntryRow';
import { MetaRow, QueryList, Screen, TimeZoneNote } from '@/components/common';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import { AwardRanking } from '@/components/vacancy/AwardRanking';
import { useShiftHistory } from '@/hooks/resources/useAuditLog';
import { useShift } from '@/hooks/resources/useShifts';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import type { AuditEntry } from '@/services/api/schema';

export function ShiftHistoryScreen({
  route: {
    params: { shiftId },
  },
}: ScreenProps<'ShiftHistory'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const history = useShiftHistory(shiftId);
  const entries = history.data ?? [];

  return (
    <Screen title={t('audit.history.title')}>
      <QueryList
        query={history}
        items={entries}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <AuditEntryRow
            entry={entry}
            timeText={formatter.formatDateTime(entry.createdAt, 'withYear')}
            namesShift={entry.action === 'shift.created'}
            isFirst={entry.id === entries[0]?.id}
            isLast={entry.id === entries.at(-1)?.id}
          />
        )}
        gap={0}
        header={<CurrentShiftCard shiftId={shiftId} />}
        footer={
          <>
            {listAwardedShiftIds(entries).map((id) => (
              <AwardRanking key={id} shiftId={id} />
            ))}
            <TimeZoneNote />
          </>
        }
        empty={{
          icon: 'clock',
          title: t('audit.history.emptyTitle'),
          message: t('audit.history.emptyMessage'),
        }}
      />
    </Screen>
  );
}

/** A part of a split shift inherits awards that are stored under its parent's id. */
function listAwardedShiftIds(entries: AuditEntry[]): string[] {
  const awards = entries.filter(({ action }) => action === 'shift.awarded');
  return [...new Set(awards.map(({ recordId }) => recordId))];
}

function CurrentShiftCard({ shiftId }: { shiftId: string }): ReactNode {
  const navigation = useNavigation();
  const shift = useShift(shiftId).data;
  if (!shift) return null;
  return (
    <ShiftCard
      shift={shift}
      accent={shift.status === 'open' ? 'violet' : 'blue'}
      badge={null}
      onPress={() =>
        navigation.navigate('ShiftDetail', { shiftId }, { pop: true })
      }
    >
      {shift.assigneeName && <MetaRow icon="user" text={shift.assigneeName} />}
    </ShiftCard>
  );
}
