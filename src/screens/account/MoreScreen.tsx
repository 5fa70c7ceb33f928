import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '@/components/account/SignOutButton';
import {
  Avatar,
  Badge,
  Card,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
} from '@/components/common';
import { RoleBadge } from '@/components/members/RoleBadge';
import { useMemberSummary } from '@/components/members/useMemberSummary';
import { useCurrentMember, useOrganization } from '@/contexts/MemberContext';
import { useUnreadMessageCount } from '@/hooks/resources/useMessages';
import type { TabScreenProps } from '@/navigation/types';

export function MoreScreen({ navigation }: TabScreenProps<'More'>): ReactNode {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const organization = useOrganization();
  const getMemberSummary = useMemberSummary();
  const unreadCount = useUnreadMessageCount();

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.more')}
      subtitle={organization.name}
    >
      <ScrollContent>
        <Card>
          <ListRow
            isCompact
            leading={<Avatar name={member.displayName} size={56} />}
            title={member.displayName}
            subtitle={getMemberSummary(member) || member.email}
            detail={<RoleBadge member={member} />}
            onPress={() =>
              navigation.navigate('MemberDetail', { memberId: member.id })
            }
          />
        </Card>
        {member.role !== 'worker' && (
          <ListGroup>
            <ListRow
              leading={
                <IconTile
                  icon={member.role === 'admin' ? 'shield' : 'users'}
                  tone="violet"
                />
              }
              title={t(`account.more.${member.role}.title`)}
              subtitle={t(`account.more.${member.role}.hint`)}
              onPress={() => navigation.navigate('AdminHome')}
            />
          </ListGroup>
        )}
        <ListGroup>
          <ListRow
            leading={<IconTile icon="file-text" />}
            title={t('clock.timecard.title')}
            subtitle={t('account.more.timecard.hint')}
            onPress={() => navigation.navigate('Timecard')}
          />
          <ListRow
            leading={<IconTile icon="sun" tone="green" />}
            title={t('timeOff.title')}
            subtitle={t('account.more.timeOff.hint')}
            onPress={() => navigation.navigate('TimeOff')}
          />
          <ListRow
            leading={<IconTile icon="mail" tone="amber" />}
            title={t('messages.title')}
            subtitle={t('account.more.messages.hint')}
            detail={
              unreadCount > 0 && (
                <Badge
                  tone="red"
                  label={t('account.more.unread', { count: unreadCount })}
                />
              )
            }
            onPress={() => navigation.navigate('Messages')}
          />
          <ListRow
            leading={<IconTile icon="settings" tone="gray" />}
            title={t('settings.title')}
            subtitle={t('account.more.settings.hint')}
            onPress={() => navigation.navigate('Settings')}
          />
        </ListGroup>
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
