import type {
  AuditAction,
  AuditEntry,
  AuditValues,
} from '@/services/api/schema';
import type { Interval } from '@/utils/dates';
import type { EntryContext } from './entryContext';
import { fieldFormats, type FieldName } from './fieldFormats';

export interface FieldChange {
  label: string;
  /** Absent when the entry holds one value of the field, as for a new or deleted record. */
  oldText?: string;
  text: string;
}

/** The sentence or the summary already gives these, so they are listed only when they change. */
const summarizedFields: FieldName[] = [
  'name',
  'title',
  'displayName',
  'status',
  'interval',
  'endDate',
  'unitId',
  'positionId',
  'ptoTypeId',
  'unit',
];

const impliedFieldsByAction: Partial<Record<AuditAction, FieldName>> = {
  'shift.awarded': 'assigneeId',
  'import.completed': 'kind',
};

/** Lists the fields that an entry changed, and the non-empty fields of a record that it created or deleted. */
export function listFieldChanges(context: EntryContext): FieldChange[] {
  const { entry, t } = context;
  const oldValues = toFieldValues(entry.oldValues);
  const newValues = toFieldValues(entry.newValues);

  return (Object.keys(fieldFormats) as FieldName[])
    .filter((field) => field in oldValues || field in newValues)
    .filter((field) => !isImplied(field, entry))
    .flatMap((field): FieldChange[] => {
      const label = t(`audit.labels.${field}`);
      const oldText = formatValue(field, oldValues[field], context);
      const newText = formatValue(field, newValues[field], context);
      if (field in oldValues && field in newValues) {
        const emptyText = t(
          `audit.values.${field === 'assigneeId' || field === 'creditedMemberId' ? 'nobody' : 'none'}`,
        );
        return oldText === newText
          ? []
          : [
              {
                label,
                oldText: oldText || emptyText,
                text: newText || emptyText,
              },
            ];
      }
      const text = newText || oldText;
      const isSet =
        Boolean(newValues[field] ?? oldValues[field]) && text !== '';
      return isSet && !summarizedFields.includes(field)
        ? [{ label, text }]
        : [];
    });
}

/** Joins `start` and `end` into one field, and spreads a rotation's `cycle` over several. */
function toFieldValues(values: AuditValues): AuditValues {
  const { start, end, cycle } = values as Partial<Interval> & {
    cycle?: AuditValues;
  };
  return {
    ...values,
    ...cycle,
    ...(start && end && { interval: { start, end } }),
  };
}

function isImplied(field: FieldName, entry: AuditEntry): boolean {
  return field === 'status'
    ? isStatusImplied(entry)
    : field === impliedFieldsByAction[entry.action];
}

/** The sentence gives the outcome of a pending request, and the assignee tells an open shift from a filled one. */
function isStatusImplied({ oldValues, newValues }: AuditEntry): boolean {
  const isOnSchedule = ({ status }: AuditValues): boolean =>
    status === 'open' || status === 'published';
  return (
    String(oldValues.status).startsWith('pending') ||
    (isOnSchedule(oldValues) && isOnSchedule(newValues))
  );
}

function formatValue(
  field: FieldName,
  value: unknown,
  context: EntryContext,
): string {
  // The server stores each field with the type that its format takes.
  return value === null || value === undefined
    ? ''
    : fieldFormats[field](value as never, context);
}
