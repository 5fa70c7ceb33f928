import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Card, Icon, ListRow } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecordName } from '@/hooks/useRecordName';
import type { CrewMembership } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';

export function MembershipCard({
  membership,
  crewName,
}: {
  membership: CrewMembership;
  crewName: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const getRecordName = useRecordName();
  const today = useToday();
  const { memberName, startDate, endDate } = membership;
  const dates = joinDetails(
    startDate > today &&
      t('rotations.detail.from', {
        date: formatter.formatDate(startDate, 'monthDay'),
      }),
    endDate &&
      t('rotations.detail.until', {
        date: formatter.formatDate(endDate, 'monthDay'),
      }),
  );
  return (
    <Card
      onPress={() => navigation.navigate('CrewMove', { membership, crewName })}
    >
      <ListRow
        isCompact
        leading={<Avatar name={memberName} />}
        title={memberName}
        subtitle={joinDetails(
          getRecordName(membership.positionId),
          getRecordName(membership.unitId),
        )}
        detail={dates !== '' && <Badge tone="amber" label={dates} />}
        trailing={<Icon name="chevron-right" />}
      />
    </Card>
  );
}
