import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, QueryContent, Screen } from '@/components/common';
import { MemberAccess } from '@/components/members/MemberAccess';
import { MemberProfile } from '@/components/members/MemberProfile';
import { MemberRecordLinks } from '@/components/members/MemberRecordLinks';
import { UpcomingShifts } from '@/components/members/UpcomingShifts';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useMember } from '@/hooks/resources/useMembers';
import type { ScreenProps } from '@/navigation/types';

export function MemberDetailScreen({
  navigation,
  route,
}: ScreenProps<'MemberDetail'>): ReactNode {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const viewer = useCurrentMember();
  const isAdmin = viewer.role === 'admin';
  const query = useMember(memberId);

  return (
    <Screen
      title={t(
        viewer.id === memberId
          ? 'members.detail.ownTitle'
          : 'members.detail.title',
      )}
      actions={
        isAdmin && (
          <IconButton
            icon="edit-2"
            label={t('members.form.editTitle')}
            onPress={() => navigation.navigate('MemberForm', { memberId })}
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={{ blockHeights: [220], rowCount: 3 }}
      >
        {(member) => (
          <>
            <MemberProfile member={member} />
            {/* The server sends the email only to the member and their approvers. */}
            {member.email !== undefined && (
              <>
                {member.active && <UpcomingShifts memberId={memberId} />}
                <MemberRecordLinks memberId={memberId} />
              </>
            )}
            {isAdmin && <MemberAccess member={member} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
