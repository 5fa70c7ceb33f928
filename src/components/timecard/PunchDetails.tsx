import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  formatCoordinates,
  formatDistance,
} from '@/components/clock/locationText';
import {
  AppText,
  Badge,
  Column,
  IconTile,
  MetaRow,
  Row,
} from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { Punch } from '@/services/api/schema';
import { capitalize, joinDetails } from '@/utils/text';
import { getExceptionBadge } from './exceptionBadges';
import { isStoredPunch, type ShownPunch } from './timecardDays';

const appearances = {
  in: { icon: 'log-in', tone: 'green' },
  out: { icon: 'log-out', tone: 'red' },
} as const;

export function PunchDetails({
  punch,
  isReplaced,
}: {
  punch: ShownPunch;
  isReplaced?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { icon, tone } = appearances[punch.kind];
  const exceptions = isStoredPunch(punch) ? punch.exceptions : [];

  return (
    <Row align="flex-start">
      <IconTile icon={icon} tone={isReplaced ? 'gray' : tone} />
      <Column gap={4} isFlexible>
        <Row isWrapping gap={6}>
          <AppText variant="small" color="secondaryText">
            {t(`clock.punchKinds.${punch.kind}`)}
          </AppText>
          {isReplaced && <Badge label={t('clock.timecard.replaced')} />}
          {exceptions.map((exception) => (
            <Badge
              key={exception}
              {...getExceptionBadge(t, exception, punch.kind)}
            />
          ))}
        </Row>
        <AppText
          variant="strong"
          color={isReplaced ? 'secondaryText' : 'text'}
          style={isReplaced && styles.replaced}
        >
          {capitalize(formatter.formatDateTime(punch.deviceTime))}
        </AppText>
        {isStoredPunch(punch) ? (
          <ServerDetails punch={punch} />
        ) : (
          <MetaRow icon="upload-cloud" text={t('clock.details.waiting')} />
        )}
      </Column>
    </Row>
  );
}

function ServerDetails({ punch }: { punch: Punch }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isApprover = useCurrentMember().role !== 'worker';
  const { lat, lng, distanceM, accuracyM } = punch;
  const time = formatter.formatDateTime(punch.serverTime, 'monthDay');
  return (
    <>
      {punch.correctionId ? (
        <MetaRow icon="edit-3" text={t('clock.details.corrected', { time })} />
      ) : (
        <MetaRow icon="check" text={t('clock.details.received', { time })} />
      )}
      {lat !== null && lng !== null && (
        <MetaRow
          icon="map-pin"
          text={joinDetails(
            formatCoordinates({ lat, lng }),
            accuracyM !== undefined &&
              `±${formatDistance(formatter, accuracyM)}`,
          )}
        />
      )}
      {distanceM !== undefined && (
        <MetaRow
          icon="navigation"
          text={t('clock.details.distance', {
            distance: formatDistance(formatter, distanceM),
          })}
        />
      )}
      {isApprover && punch.hasClockMismatch && (
        <MetaRow
          icon="alert-triangle"
          color="amber"
          text={t('clock.details.clockMismatch')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  replaced: { textDecorationLine: 'line-through' },
});
