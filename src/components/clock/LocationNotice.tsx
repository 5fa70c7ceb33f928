import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/common';
import { useCurrentMember, useOrganization } from '@/contexts/MemberContext';
import { useServices } from '@/contexts/ServicesContext';
import type { ClockLocation } from '@/hooks/device/useLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { findNearestWorkArea, listWorkAreas } from '@/utils/geofence';
import { formatDistance } from './locationText';

/** Explains why Clock needs location, before the phone's prompt and after a denial. */
export function PermissionNotice({
  location: { permission, requestPermission },
}: {
  location: ClockLocation;
}): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  if (!permission || permission === 'granted') return null;

  const isDenied = permission !== 'undetermined';
  return (
    <>
      <Notice
        tone={isDenied ? 'amber' : 'blue'}
        icon="map-pin"
        text={t('clock.location.explanation')}
        action={
          isDenied
            ? {
                label: t('clock.location.openSettings'),
                onPress: () => links.openSettings(),
              }
            : undefined
        }
      />
      {permission !== 'denied' && (
        <Button
          icon="navigation"
          label={t('clock.location.allow')}
          onPress={requestPermission}
        />
      )}
    </>
  );
}

interface PositionNoticeProps {
  location: ClockLocation;
  shiftUnitIds: string[];
}

/** Says, before the tap, whether the punch will be inside the work area. */
export function PositionNotice({
  location: { permission, position, refreshPosition },
  shiftUnitIds,
}: PositionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const areas = listWorkAreas(
    useOrganization(),
    shiftUnitIds,
    useCurrentMember().unitIds,
  );
  const retryAction = {
    label: t('clock.location.checkAgain'),
    onPress: refreshPosition,
  };

  if (permission !== 'granted') return null;
  if (position === undefined)
    return (
      <Notice
        tone="gray"
        icon="crosshair"
        text={t('clock.location.locating')}
      />
    );
  if (position === null)
    return (
      <Notice
        tone="amber"
        icon="crosshair"
        text={t('clock.location.unavailable')}
        action={retryAction}
      />
    );

  const area = findNearestWorkArea(areas, position);
  if (!area)
    return (
      <Notice
        tone="green"
        icon="navigation"
        text={t('clock.location.recorded')}
      />
    );
  if (area.outsideM === 0)
    return (
      <Notice
        tone="green"
        icon="navigation"
        text={t('clock.location.inside', area)}
      />
    );
  return (
    <Notice
      tone="amber"
      icon="navigation"
      text={t('clock.location.outside', {
        name: area.name,
        distance: formatDistance(formatter, area.outsideM),
      })}
      action={retryAction}
    />
  );
}
