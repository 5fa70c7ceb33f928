import type { IconName } from '@/components/common';
import { capitalize, joinDetails } from '@/utils/text';
import type { EntryContext, ShiftValues } from './entryContext';

interface SummaryLine {
  icon: IconName;
  text: string;
}

/** Says who did what, such as "Omar Reyes awarded a shift to Dana Whitlock". */
export function buildSentence(context: EntryContext): string {
  const { entry, values, t, getName } = context;
  return t(`audit.actions.${entry.action}`, {
    context: getSentenceVariant(context),
    actor: entry.actor?.displayName ?? t('audit.serverActor'),
    member: getName(getSubjectMemberId(context)),
    members: describeMembers(context),
    counterpart: getName(values.counterpartId),
    name:
      values.name ?? values.title ?? values.subject ?? getName(entry.recordId),
  });
}

function getSubjectMemberId({ entry, values }: EntryContext): unknown {
  return (
    values.memberId ??
    values.requesterId ??
    values.assigneeId ??
    entry.oldValues.assigneeId ??
    entry.members[0]?.id
  );
}

/** Returns the suffix of the sentence's key. An action without that variant gets its plain sentence. */
function getSentenceVariant(context: EntryContext): string | undefined {
  const { entry, values } = context;
  const memberId = getSubjectMemberId(context);
  if (entry.action === 'import.completed') return values.kind;
  if (entry.action === 'shift.created') return values.status;
  if (entry.action === 'shift.assigned' || entry.action === 'shift.awarded')
    return values.assignmentKind;
  if (entry.recordType === 'shift') return memberId ? 'assigned' : undefined;
  if (entry.action === 'swap.created' && !values.counterpartId) return 'anyone';
  return values.type ?? (memberId === entry.actor?.id ? 'own' : undefined);
}

function describeMembers({ entry, values, t }: EntryContext): string {
  const count = values.memberCount ?? 0;
  return count === entry.members.length
    ? entry.members.map((member) => member.displayName).join(', ')
    : t('audit.memberCount', { count });
}

/** Says which shift, dates, leave and rank an entry is about. */
export function listSummaryLines(
  context: EntryContext,
  namesShift: boolean,
): SummaryLine[] {
  const { values, getName } = context;
  const shift = namesShift ? values : {};
  const lines: SummaryLine[] = [
    { icon: 'calendar', text: describeDates(context) },
    { icon: 'calendar', text: describeTimes(shift, context) },
    {
      icon: 'map-pin',
      text: joinDetails(getName(shift.unitId), getName(shift.positionId)),
    },
    ...(values.shifts ?? []).map((swapped) => buildSwapLine(swapped, context)),
    { icon: 'sun', text: describeTimeOff(context) },
    { icon: 'bar-chart-2', text: describeRank(context) },
  ];
  return lines
    .filter(({ text }) => text !== '')
    .map(({ icon, text }) => ({ icon, text: capitalize(text) }));
}

function buildSwapLine(shift: ShiftValues, context: EntryContext): SummaryLine {
  const owner = joinDetails(
    context.getName(shift.assigneeId),
    context.getName(shift.unitId),
  );
  return {
    icon: 'repeat',
    text: `${owner}\n${capitalize(describeTimes(shift, context))}`,
  };
}

function describeTimes(
  { start, end }: ShiftValues,
  { formatter }: EntryContext,
): string {
  return start && end ? formatter.formatDateTimeRange(start, end) : '';
}

function describeDates({ values, formatter, t }: EntryContext): string {
  const {
    date,
    startDate = values.periodStart,
    endDate = values.periodEnd,
  } = values;
  if (startDate && endDate)
    return formatter.formatDateRange({ startDate, endDate });
  if (startDate)
    return t('audit.fromDate', {
      date: formatter.formatDate(startDate, 'withYear'),
    });
  return date ? formatter.formatDate(date) : '';
}

function describeTimeOff({
  values: { ptoTypeId, totalAmount },
  getName,
  formatAmount,
}: EntryContext): string {
  return joinDetails(
    getName(ptoTypeId),
    totalAmount !== undefined && formatAmount(totalAmount),
  );
}

function describeRank({
  values: { rank, candidateCount, criterion },
  t,
}: EntryContext): string {
  if (!criterion) return '';
  return joinDetails(
    t('audit.rank', { rank, candidateCount }),
    t(`bids.criteria.${criterion}`),
  );
}
