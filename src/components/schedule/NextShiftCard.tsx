import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, MetaRow, Row, Touchable } from '@/components/common';
import { formatCountdown } from '@/components/shifts/countdown';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useUnitPositionText } from '@/hooks/useRecordName';
import type { Shift, ShiftSummary } from '@/services/api/schema';
import { radii, type Theme, useStyles } from '@/theme';
import { countMinutesBetween } from '@/utils/dates';
import { capitalize, joinDetails } from '@/utils/text';
import { getAssignmentBadge } from './shiftBadge';

/** The member's shift in progress, or else their next one. */
export const NextShiftCard = memo(function NextShiftCard({
  shift,
}: {
  shift: Shift;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const formatUnitPosition = useUnitPositionText();
  const styles = useStyles(createStyles);
  const now = useNow();

  const hasStarted = Date.parse(shift.start) <= now;
  const durationMinutes = countMinutesBetween(shift.start, shift.end);
  const remainingMinutes = countMinutesBetween(
    now,
    hasStarted ? shift.end : shift.start,
  );
  const duration = formatCountdown(formatter, remainingMinutes);
  const badge = getAssignmentBadge(shift, t);

  return (
    <Touchable
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      style={styles.card}
    >
      <Row isWrapping justify="space-between" gap={6}>
        <AppText
          variant="caption"
          weight="semibold"
          color="onSolid"
          style={styles.overline}
        >
          {t(hasStarted ? 'schedule.next.current' : 'schedule.next.upcoming')}
        </AppText>
        <View style={styles.countdown}>
          <AppText variant="caption" weight="semibold" color="onSolid">
            {t(hasStarted ? 'schedule.next.endsIn' : 'schedule.next.startsIn', {
              duration,
            })}
          </AppText>
        </View>
      </Row>
      <AppText variant="figure" color="onSolid">
        {joinDetails(
          capitalize(formatter.formatDateOf(shift.start)),
          formatter.formatTime(shift.start),
        )}
      </AppText>
      <MetaRow
        icon="map-pin"
        color="onSolid"
        text={joinDetails(
          formatUnitPosition(shift),
          formatter.formatDuration(durationMinutes),
        )}
      />
      {!!shift.colleagues?.length && (
        <MetaRow
          icon="users"
          color="onSolid"
          text={describeColleagues(shift.colleagues, t)}
        />
      )}
      {hasStarted && (
        <>
          <MetaRow
            icon="clock"
            color="onSolid"
            text={t('schedule.until', {
              time: formatter.formatDateTime(shift.end),
            })}
          />
          <View aria-hidden style={styles.track}>
            <View
              style={[
                styles.progress,
                { width: `${100 * (1 - remainingMinutes / durationMinutes)}%` },
              ]}
            />
          </View>
        </>
      )}
      {badge && (
        <Row>
          <Badge {...badge} />
        </Row>
      )}
    </Touchable>
  );
});

function describeColleagues(colleagues: ShiftSummary[], t: TFunction): string {
  const namesById = new Map(
    colleagues.map((shift) => [shift.assigneeId, shift.assigneeName]),
  );
  const [first, second, ...others] = namesById.values();
  if (!second) return t('schedule.next.withOne', { first });
  return others.length === 0
    ? t('schedule.next.withTwo', { first, second })
    : t('schedule.next.withMore', { first, second, otherCount: others.length });
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      gap: 6,
      paddingHorizontal: 20,
      paddingVertical: 16,
      borderRadius: radii.card,
      backgroundColor: colors.primary,
    },
    overline: { letterSpacing: 0.8, textTransform: 'uppercase' },
    countdown: {
      paddingHorizontal: 10,
      paddingVertical: 4,
      borderRadius: radii.pill,
      backgroundColor: colors.primaryDeep,
    },
    track: {
      height: 6,
      marginVertical: 4,
      overflow: 'hidden',
      borderRadius: radii.pill,
      backgroundColor: colors.primaryDeep,
    },
    progress: {
      flex: 1,
      borderRadius: radii.pill,
      backgroundColor: colors.onSolid,
    },
  });
