import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListGroup,
  ListRow,
  SectionHeader,
} from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';

export function MemberRecordLinks({
  memberId,
}: {
  memberId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentMember().role === 'admin';
  return (
    <>
      <SectionHeader title={t('members.detail.records')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon="file-text" />}
          title={t('clock.timecard.title')}
          onPress={() => navigation.navigate('Timecard', { memberId })}
        />
        <ListRow
          leading={<IconTile icon="sun" tone="green" />}
          title={t('timeOff.title')}
          onPress={() => navigation.navigate('TimeOff', { memberId })}
        />
        {isAdmin && (
          <ListRow
            leading={<IconTile icon="list" tone="gray" />}
            title={t('members.detail.auditLog')}
            onPress={() => navigation.navigate('AuditLog', { memberId })}
          />
        )}
      </ListGroup>
    </>
  );
}
