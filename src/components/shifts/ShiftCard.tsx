import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  type BadgeProps,
  Card,
  Column,
  DateBlock,
  ListRow,
  type ListRowProps,
} from '@/components/common';
import { useEffectiveWidth } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useFormatter';
import { useUnitPositionText } from '@/hooks/useRecordName';
import type { ShiftSummary } from '@/services/api/schema';
import type { ToneName } from '@/theme';
import { countMinutesBetween, getDate } from '@/utils/dates';

interface ShiftCardProps
  extends PropsWithChildren, Pick<ListRowProps, 'onPress' | 'selection'> {
  shift: Pick<ShiftSummary, 'start' | 'end' | 'unitId' | 'positionId'>;
  accent?: ToneName;
  /** The duration by default. With null, a pressable card shows a chevron or its selection mark instead. */
  badge?: BadgeProps | null;
}

/** A shift's date, times, unit and position. Children, such as buttons, go below and outside the pressable row. */
export function ShiftCard({
  shift,
  accent,
  badge,
  onPress,
  selection,
  children,
}: ShiftCardProps): ReactNode {
  const formatter = useFormatter();
  const formatUnitPosition = useUnitPositionText();
  const effectiveWidth = useEffectiveWidth();
  const showsDuration =
    formatter.options.uses24HourClock || effectiveWidth >= 360;
  const durationBadge = showsDuration && {
    label: formatter.formatDuration(
      countMinutesBetween(shift.start, shift.end),
    ),
  };
  const shownBadge = badge === undefined ? durationBadge : badge;

  return (
    <Card
      accent={accent}
      isSelected={selection?.isSelected}
      style={styles.card}
    >
      <ListRow
        leading={
          <DateBlock date={getDate(shift.start, formatter.options.timeZone)} />
        }
        title={formatter.formatTimeRange(shift.start, shift.end)}
        subtitle={formatUnitPosition(shift)}
        detail={shownBadge && <Badge {...shownBadge} />}
        trailing={badge === null ? undefined : null}
        selection={selection}
        onPress={onPress}
      />
      {children && <Column style={styles.details}>{children}</Column>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  details: { paddingBottom: 12 },
});
