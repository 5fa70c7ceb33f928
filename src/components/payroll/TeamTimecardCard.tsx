import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Card, ListRow, Row } from '@/components/common';
import type { TeamTimecard } from '@/services/api/schema';
import type { ToneName } from '@/theme';
import type { CalendarDate } from '@/utils/dates';
import { ApproveButton, awaitsApproval } from './ApproveButton';
import { PayTotalsRow } from './PayTotalsRow';
import { TimecardIssues } from './TimecardIssues';
import { TimecardStatusBadge } from './TimecardStatusBadge';

export function TeamTimecardCard({
  timecard,
  period,
}: {
  timecard: TeamTimecard;
  period: CalendarDate;
}): ReactNode {
  const navigation = useNavigation();
  const { member, totals, status, blockedReason } = timecard;
  const openIssues = timecard.issues.filter(
    ({ isBlocking }) => isBlocking || status !== 'approved',
  );
  const issueTone: ToneName = openIssues.some(({ isBlocking }) => isBlocking)
    ? 'red'
    : 'amber';

  return (
    <Card accent={openIssues.length > 0 ? issueTone : undefined}>
      <ListRow
        isCompact
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        subtitle={
          status !== 'in_progress' && (
            <Row style={styles.status}>
              <TimecardStatusBadge status={status} />
            </Row>
          )
        }
        onPress={() =>
          navigation.navigate('Timecard', { memberId: member.id, period })
        }
      />
      {status !== 'empty' && <PayTotalsRow totals={totals} />}
      <TimecardIssues issues={openIssues} />
      {awaitsApproval(timecard) && (
        <ApproveButton
          variant="secondary"
          period={period}
          memberId={member.id}
          totals={totals}
          blockedReason={blockedReason}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ status: { marginTop: 4 } });
