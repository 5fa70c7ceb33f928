import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  Card,
  ListRow,
  MetaRow,
  Row,
} from '@/components/common';
import { getExceptionBadge } from '@/components/timecard/exceptionBadges';
import { CallLink } from '@/components/vacancy/CallLink';
import { useFormatter } from '@/hooks/useFormatter';
import { useUnitPositionText } from '@/hooks/useRecordName';
import type { DutyStatus, OnDutyMember } from '@/services/api/schema';
import type { ToneName } from '@/theme';
import { getDate } from '@/utils/dates';

const statusTones: Record<DutyStatus, ToneName> = {
  missing_out: 'red',
  absent: 'red',
  late: 'amber',
  due: 'blue',
  clocked_out: 'gray',
  clocked_in: 'green',
  scheduled: 'green',
};

/** The statuses of a member who is not at a shift in progress. */
const missingStatuses: DutyStatus[] = ['absent', 'late', 'clocked_out'];

export function OnDutyRow({ member }: { member: OnDutyMember }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const formatUnitPosition = useUnitPositionText();
  const { id, displayName, phone, status, punchTime, shift } = member;
  const exceptions = member.exceptions.filter(
    (exception) => exception !== 'missing out',
  );
  const period = punchTime
    ? getDate(punchTime, formatter.options.timeZone)
    : undefined;

  function describeStatus(): string {
    if (shift && status === 'scheduled')
      return formatter.formatTimeRange(shift.start, shift.end);
    if (!punchTime)
      return shift
        ? t('clock.onDuty.noPunch', {
            times: formatter.formatTimeRange(shift.start, shift.end),
          })
        : '';
    return t(
      status === 'clocked_out'
        ? 'clock.onDuty.outSince'
        : 'clock.onDuty.inSince',
      { time: formatter.formatDateTime(punchTime, 'monthDay') },
    );
  }

  return (
    <Card accent={statusTones[status]}>
      <ListRow
        isCompact
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={shift ? formatUnitPosition(shift) : ''}
        onPress={() =>
          navigation.navigate('Timecard', { memberId: id, period })
        }
      />
      <MetaRow icon="clock" text={describeStatus()} />
      {exceptions.length > 0 && (
        <Row isWrapping gap={6}>
          {exceptions.map((exception) => (
            <Badge key={exception} {...getExceptionBadge(t, exception, 'in')} />
          ))}
        </Row>
      )}
      {!!phone && status !== 'clocked_in' && status !== 'scheduled' && (
        <CallLink name={displayName} phone={phone} />
      )}
      {shift && missingStatuses.includes(status) && (
        <Button
          variant="secondary"
          label={t('clock.onDuty.manageShift')}
          onPress={() =>
            navigation.navigate('ShiftDetail', { shiftId: shift.id })
          }
        />
      )}
    </Card>
  );
}
