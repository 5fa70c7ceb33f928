import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  Column,
  Divider,
  ListRow,
  MetaRow,
  SegmentFrame,
  Touchable,
} from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecordName } from '@/hooks/useRecordName';
import type { Shift } from '@/services/api/schema';
import { minTargetSize, type Theme, useStyles } from '@/theme';
import { type CalendarDate, toInstant } from '@/utils/dates';
import type { CardSegmentRow } from '@/utils/organizationRows';
import { AssigneeRow } from './AssigneeRow';
import { TimeOffHours } from './EntryCard';

interface CardSegmentProps {
  row: CardSegmentRow;
  date: CalendarDate;
}

/** One row of a unit's card in Org Schedule. */
export const CardSegment = memo(function CardSegment({
  row,
  date,
}: CardSegmentProps): ReactNode {
  const styles = useStyles(createStyles);
  const isCarryOver =
    row.kind === 'carryOver' || row.kind === 'carryOverHeader';
  return (
    <SegmentFrame
      isFirst={row.isFirst}
      isLast={row.isLast}
      style={[
        isCarryOver && styles.muted,
        row.kind === 'carryOverHeader' && styles.separated,
      ]}
    >
      {!row.isFirst && !isCarryOver && <Divider />}
      <SegmentContent row={row} date={date} />
    </SegmentFrame>
  );
});

function SegmentContent({ row, date }: CardSegmentProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const openShift = (shift: Shift): void =>
    navigation.navigate('ShiftDetail', { shiftId: shift.id });

  switch (row.kind) {
    case 'shift':
      return (
        <AssigneeRow shift={row.shift} onPress={() => openShift(row.shift)} />
      );
    case 'carryOver':
      return (
        <CarryOverRow
          shift={row.shift}
          date={date}
          onPress={() => openShift(row.shift)}
        />
      );
    case 'timeOff':
      return (
        <ListRow
          leading={<Avatar name={row.day.memberName} />}
          title={row.day.memberName}
          detail={<TimeOffHours day={row.day} />}
        />
      );
    case 'carryOverHeader':
      return (
        <View style={styles.carryOverHeader}>
          <MetaRow icon="moon" text={t('schedule.organization.carryOver')} />
        </View>
      );
    case 'noShifts':
      return (
        <View style={styles.compactRow}>
          <MetaRow icon="user-x" text={t('schedule.organization.nobody')} />
        </View>
      );
  }
}

function CarryOverRow({
  shift,
  date,
  onPress,
}: {
  shift: Shift;
  date: CalendarDate;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getRecordName = useRecordName();
  const styles = useStyles(createStyles);
  const isOwn = useCurrentMember().id === shift.assigneeId;
  const dayStart = toInstant(date, '00:00', formatter.options.timeZone);
  return (
    <Touchable onPress={onPress} style={styles.compactRow}>
      <View style={styles.carryOverAvatar}>
        <Avatar name={shift.assigneeName ?? ''} size={34} />
      </View>
      <Column gap={0} isFlexible>
        <AppText variant="small" weight="medium">
          {isOwn ? t('common.you') : shift.assigneeName}
        </AppText>
        <AppText variant="caption" weight="regular" color="secondaryText">
          {getRecordName(shift.positionId)}
        </AppText>
      </Column>
      <AppText
        variant="small"
        color="secondaryText"
        maxFontSizeMultiplier={1.3}
      >
        {t('schedule.until', {
          time: formatter.formatTimeAfter(shift.end, dayStart),
        })}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    muted: { backgroundColor: colors.background },
    separated: { borderTopWidth: 1 },
    compactRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      minHeight: minTargetSize,
      paddingVertical: 6,
    },
    carryOverHeader: { paddingTop: 12, paddingBottom: 4 },
    carryOverAvatar: { paddingHorizontal: 3 },
  });
