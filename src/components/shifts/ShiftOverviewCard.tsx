import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Badge,
  type BadgeProps,
  Card,
  Column,
  Divider,
  MetaRow,
  NoteInset,
  Row,
  TimeZoneNote,
} from '@/components/common';
import { getAssignmentBadge } from '@/components/schedule/shiftBadge';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useEffectiveWidth } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecordName } from '@/hooks/useRecordName';
import type { Shift } from '@/services/api/schema';
import { countMinutesBetween } from '@/utils/dates';
import { capitalize } from '@/utils/text';

const statusTones = {
  draft: 'gray',
  open: 'violet',
  cancelled: 'red',
} as const;

function getShiftStatusBadge(
  shift: Shift,
  now: number,
  t: TFunction,
): BadgeProps {
  const { status } = shift;
  if (status !== 'published')
    return {
      label: t(`schedule.statuses.${status}`),
      tone: statusTones[status],
    };
  if (Date.parse(shift.end) <= now)
    return { label: t('schedule.statuses.ended') };
  if (Date.parse(shift.start) <= now)
    return { label: t('schedule.statuses.inProgress'), tone: 'green' };
  return (
    getAssignmentBadge(shift, t) ?? {
      label: t('schedule.statuses.scheduled'),
      tone: 'blue',
    }
  );
}

/** A shift's date, state, times, unit, position, assignee and notes. */
export function ShiftOverviewCard({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getRecordName = useRecordName();
  const member = useCurrentMember();
  const now = useNow();
  const assigneeName =
    shift.assigneeId === member.id
      ? t('schedule.detail.ownName', { name: member.displayName })
      : shift.assigneeName;

  return (
    <Card>
      <Row isWrapping justify="space-between" gap={8}>
        <AppText role="heading" variant="heading">
          {capitalize(formatter.formatDateOf(shift.start, 'long'))}
        </AppText>
        <Badge {...getShiftStatusBadge(shift, now, t)} />
      </Row>
      <Row align="flex-start" gap={8}>
        <Endpoint instant={shift.start} align="flex-start" />
        <Row isFlexible gap={6} style={styles.duration}>
          <View style={styles.line}>
            <Divider />
          </View>
          <AppText
            variant="small"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {formatter.formatDuration(
              countMinutesBetween(shift.start, shift.end),
            )}
          </AppText>
          <View style={styles.line}>
            <Divider />
          </View>
        </Row>
        <Endpoint instant={shift.end} align="flex-end" />
      </Row>
      <Divider />
      <Column gap={10}>
        <MetaRow icon="map-pin" text={getRecordName(shift.unitId)} />
        <MetaRow icon="award" text={getRecordName(shift.positionId)} />
        <MetaRow icon="user" text={assigneeName ?? t('schedule.unassigned')} />
        {shift.creditedMemberId && (
          <MetaRow
            icon="file-text"
            text={
              shift.creditedMemberId === member.id
                ? t('schedule.detail.creditedToYou')
                : t('schedule.detail.creditedTo', {
                    name: shift.creditedMemberName,
                  })
            }
          />
        )}
        <TimeZoneNote />
      </Column>
      <NoteInset text={shift.notes} />
    </Card>
  );
}

function Endpoint({
  instant,
  align,
}: {
  instant: string;
  align: 'flex-start' | 'flex-end';
}): ReactNode {
  const formatter = useFormatter();
  const effectiveWidth = useEffectiveWidth();
  const usesSmallText =
    effectiveWidth < (formatter.options.uses24HourClock ? 300 : 380);
  return (
    <Column gap={0} align={align}>
      <AppText
        variant={usesSmallText ? 'section' : 'title'}
        weight="bold"
        maxFontSizeMultiplier={1.2}
      >
        {formatter.formatTime(instant)}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={1.3}
      >
        {capitalize(formatter.formatDateOf(instant))}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  duration: { minHeight: 32 },
  line: { flex: 1 },
});
