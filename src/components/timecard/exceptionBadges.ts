import type { TFunction } from 'i18next';
import type { BadgeProps, IconName } from '@/components/common';
import type { PunchException, PunchKind } from '@/services/api/schema';
import { isStoredPunch, listPunches, type ShownDay } from './timecardDays';

const icons: Record<PunchException, IconName> = {
  early: 'clock',
  late: 'clock',
  'no shift': 'calendar',
  'missing out': 'alert-triangle',
  'outside area': 'map-pin',
  'no location': 'crosshair',
  reported: 'edit-3',
};

export function getExceptionBadge(
  t: TFunction,
  exception: PunchException,
  kind: PunchKind,
): BadgeProps {
  const isTiming = exception === 'early' || exception === 'late';
  return {
    label: isTiming
      ? t(`clock.timingExceptions.${exception}.${kind}`)
      : t(`clock.exceptions.${exception}`),
    tone: exception === 'missing out' ? 'red' : 'amber',
    icon: icons[exception],
  };
}

/** One badge for each different exception of the day. */
export function listExceptionBadges(t: TFunction, day: ShownDay): BadgeProps[] {
  const badges = listPunches(day.pairs)
    .filter(isStoredPunch)
    .flatMap((punch) =>
      punch.exceptions.map((exception) =>
        getExceptionBadge(t, exception, punch.kind),
      ),
    );
  return [...new Map(badges.map((badge) => [badge.label, badge])).values()];
}

/** Returns the tone of the day's most serious exception. */
export function getExceptionTone(day: ShownDay): 'red' | 'amber' | undefined {
  const exceptions = listPunches(day.pairs)
    .filter(isStoredPunch)
    .flatMap((punch) => punch.exceptions);
  if (exceptions.includes('missing out')) return 'red';
  return exceptions.length > 0 ? 'amber' : undefined;
}
