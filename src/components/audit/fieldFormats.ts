import {
  formatCoordinates,
  formatDistance,
} from '@/components/clock/locationText';
import type { auditFields } from '@/i18n/en/auditFields';
import type {
  AccrualTier,
  CreditRule,
  Crew,
  Geofence,
  NotificationCategory,
  PtoUnit,
  RankingPolicy,
  ReminderOffset,
  Role,
  RotationShiftType,
  TimeOffPayCode,
} from '@/services/api/schema';
import { getDate, type Interval } from '@/utils/dates';
import type { EntryContext } from './entryContext';

export type FieldName = keyof typeof auditFields.labels;
type Format<Value> = (value: Value, context: EntryContext) => string;

const formatText: Format<string> = (text) => text;
const formatName: Format<string> = (id, { getName }) => getName(id);
const formatNames: Format<string[]> = (ids, { getName }) =>
  ids.map(getName).sort().join(', ');
const formatBoolean: Format<boolean> = (value, { t }) =>
  t(value ? 'audit.values.yes' : 'audit.values.no');
const formatEnum: Format<keyof typeof auditFields.enums> = (value, { t }) =>
  t(`audit.enums.${value}`);
const formatNumber: Format<number> = (value, { formatter }) =>
  formatter.formatNumber(value);
const formatAmount: Format<number> = (amount, context) =>
  context.formatAmount(amount);
const formatMinutes: Format<number> = (minutes, { formatter }) =>
  formatter.formatDuration(minutes);
const formatHours: Format<number> = (hours, context) =>
  formatMinutes(Math.round(hours * 60), context);
const formatDays: Format<number> = (count, { t }) =>
  t('common.time.days', { count });
const formatDate: Format<string> = (date, { formatter }) =>
  formatter.formatDate(date, 'withYear');
const formatInstant: Format<string> = (instant, { formatter }) =>
  formatter.formatDateTime(instant);
const formatTimeOfDay: Format<string> = (time, { formatter }) =>
  formatter.formatTimeOfDay(time);

/** Leaves out the date when it is the correction's, which the summary gives. */
const formatPunchTime: Format<string> = (instant, { formatter, values }) =>
  getDate(instant, formatter.options.timeZone) === values.date
    ? formatter.formatTime(instant)
    : formatter.formatDateTime(instant);

const formatCategories: Format<NotificationCategory[]> = (categories, { t }) =>
  categories
    .map((category) => t(`notifications.categories.${category}.title`))
    .sort()
    .join(', ');

const formatDisabledCategories: Format<
  Record<NotificationCategory, boolean>
> = (isEnabled, context) =>
  formatCategories(
    (Object.keys(isEnabled) as NotificationCategory[]).filter(
      (category) => !isEnabled[category],
    ),
    context,
  );

const formatGeofence: Format<Geofence> = (geofence, { formatter, t }) =>
  t('audit.values.geofence', {
    radius: formatDistance(formatter, geofence.radiusM),
    center: formatCoordinates(geofence),
  });

const formatTiers: Format<AccrualTier[]> = (tiers, context) =>
  tiers
    .map(({ minYears, amount }) =>
      context.t('audit.values.tier', {
        count: minYears,
        amount: formatAmount(amount, context),
      }),
    )
    .join(', ');

const formatPayCodes: Format<TimeOffPayCode[]> = (payCodes, { getName }) =>
  payCodes
    .map(({ ptoTypeId, code }) => `${code} (${getName(ptoTypeId)})`)
    .sort()
    .join(', ');

const formatShiftTypes: Format<RotationShiftType[]> = (
  shiftTypes,
  { formatter },
) =>
  shiftTypes
    .map(
      ({ symbol, startTime, endTime }) =>
        `${symbol} (${formatter.formatTimeOfDayRange(startTime, endTime)})`,
    )
    .join(', ');

const formatCrews: Format<Crew[]> = (crews, { t }) =>
  crews
    .map(({ name, pattern, offsetDays }) =>
      t('audit.values.crew', { name, pattern, firstDay: offsetDays + 1 }),
    )
    .join(', ');

/** In display order. A value without a format is never shown, so no id or JSON reaches the screen. */
export const fieldFormats: Record<FieldName, Format<never>> = {
  name: formatText,
  title: formatText,
  status: formatEnum,
  assigneeId: formatName,
  creditedMemberId: formatName,
  interval: ({ start, end }: Interval, { formatter }) =>
    formatter.formatDateTimeRange(start, end),
  unitId: formatName,
  positionId: formatName,
  bidCloseAt: formatInstant,
  location: formatText,
  notes: formatText,
  recipientCount: formatNumber,

  crewName: formatText,
  endDate: formatDate,
  anchorDate: formatDate,
  shiftTypes: formatShiftTypes,
  crews: formatCrews,
  fileName: formatText,
  addCount: formatNumber,
  updateCount: formatNumber,
  skipCount: formatNumber,

  displayName: formatText,
  role: (role: Role, { t }) => t(`common.roles.${role}`),
  unitIds: formatNames,
  positionIds: formatNames,
  email: formatText,
  phone: formatText,
  employeeNumber: formatText,
  hireDate: formatDate,
  categories: formatDisabledCategories,
  reminderOffsetMin: (offset: ReminderOffset, { t }) =>
    t(`settings.reminder.offsets.minutes${offset}`),

  inTime: formatPunchTime,
  outTime: formatPunchTime,
  ptoTypeId: formatName,
  isUnpaid: formatBoolean,
  available: formatAmount,
  tiers: formatTiers,
  cap: formatAmount,

  code: formatText,
  timeZone: (timeZone: string, { entry, formatter }) =>
    formatter.formatTimeZone(entry.createdAt, timeZone),
  allowedNotifyCategories: formatCategories,
  requireLocationForClock: formatBoolean,
  geofence: formatGeofence,
  clockGraceMin: formatMinutes,
  payPeriodStart: formatDate,
  payPeriodDays: formatDays,
  isPublicAgency: formatBoolean,
  swapCreditRule: (rule: CreditRule, { t }) =>
    t(`organization.swapCredit.rules.${rule}`),
  coverCreditRule: (rule: CreditRule, { t }) =>
    t(`organization.swapCredit.rules.${rule}`),
  rankingPolicy: (policy: RankingPolicy, { t }) =>
    t(`bids.policy.${policy}.title`),
  minRestHours: formatHours,
  maxContinuousHours: formatHours,
  unit: (unit: PtoUnit, { t }) => t(`organization.ptoUnits.${unit}`),
  archived: formatBoolean,
  minCount: formatNumber,
  weekdays: (weekdays: number[], { formatter }) =>
    formatter.formatWeekdays(weekdays),
  startTime: formatTimeOfDay,
  endTime: formatTimeOfDay,

  kind: formatEnum,
  workPeriodDays: formatDays,
  workPeriodStart: formatDate,
  workPeriodStartTime: formatTimeOfDay,
  contractThresholdMinutes: formatMinutes,
  hoursSource: formatEnum,
  countsTimeOff: formatBoolean,
  capHours: formatHours,
  isPublicSafety: formatBoolean,
  regularMinutes: formatMinutes,
  overtimeMinutes: formatMinutes,
  timeOffMinutes: formatMinutes,
  bankedMinutes: formatMinutes,
  electedMinutes: formatMinutes,
  regular: formatText,
  overtime: formatText,
  compTime: formatText,
  timeOff: formatPayCodes,
  revision: formatNumber,
  omittedCount: formatNumber,
};
