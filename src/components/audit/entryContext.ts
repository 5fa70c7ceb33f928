import type { TFunction } from 'i18next';
import type { AuditEntry, PtoType, RankCriterion } from '@/services/api/schema';
import type { CalendarDate } from '@/utils/dates';
import type { Formatter } from '@/utils/formatter';

export interface ShiftValues {
  unitId?: string;
  positionId?: string;
  assigneeId?: string | null;
  start?: string;
  end?: string;
}

/** The values from which sentences are built. Which of them an entry has depends on its action. */
interface EntryValues extends ShiftValues {
  name?: string;
  title?: string;
  subject?: string;
  status?: string;
  type?: string;
  kind?: string;
  assignmentKind?: string;
  memberId?: string;
  memberCount?: number;
  requesterId?: string;
  counterpartId?: string | null;
  shifts?: ShiftValues[];
  date?: CalendarDate;
  startDate?: CalendarDate;
  endDate?: CalendarDate | null;
  periodStart?: CalendarDate;
  periodEnd?: CalendarDate;
  ptoTypeId?: string | null;
  totalAmount?: number;
  rank?: number;
  candidateCount?: number;
  criterion?: RankCriterion;
}

/** An entry together with what its text is formatted with. */
export interface EntryContext {
  entry: AuditEntry;
  /** The record after the change, or before its deletion. */
  values: EntryValues;
  t: TFunction;
  formatter: Formatter;
  getName: (id: unknown) => string;
  /** Formats an amount in the unit of the entry's PTO type. */
  formatAmount: (amount: number) => string;
}

export function buildEntryContext(
  entry: AuditEntry,
  formatter: Formatter,
  ptoTypes: PtoType[],
): EntryContext {
  const { t } = formatter.options;
  const values: EntryValues = { ...entry.oldValues, ...entry.newValues };
  // A deleted PTO type has no known unit.
  const ptoUnit = ptoTypes.find(({ id }) => id === values.ptoTypeId)?.unit;
  return {
    entry,
    values,
    t,
    formatter,
    getName: (id) => entry.names[String(id)] ?? '',
    formatAmount(count) {
      const amount = formatter.formatNumber(count);
      return ptoUnit
        ? t(`timeOff.amount.${ptoUnit}`, { count, amount })
        : amount;
    },
  };
}
