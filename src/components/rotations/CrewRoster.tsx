import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  QueryList,
  SectionHeader,
  TimeZoneNote,
} from '@/components/common';
import { useCrewMemberships } from '@/hooks/resources/useCrewMemberships';
import type { Rotation } from '@/services/api/schema';
import { ArchiveRotationButton } from './ArchiveRotationButton';
import { CrewCalendarCard } from './CrewCalendarCard';
import { CrewChips, useCrewSelection } from './CrewChips';
import { MembershipCard } from './MembershipCard';
import { RotationNotices } from './RotationNotices';

interface CrewRosterProps {
  rotation: Rotation;
  onRefresh: () => Promise<unknown>;
}

/** The calendar and the members of one crew at a time. */
export function CrewRoster({
  rotation,
  onRefresh,
}: CrewRosterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cycle, archived } = rotation;
  const [crew, selectCrew] = useCrewSelection(cycle.crews);
  const memberships = useCrewMemberships(rotation.id, crew?.id);
  if (!crew) return null;

  return (
    <QueryList
      query={{
        ...memberships,
        refetch: () => Promise.all([memberships.refetch(), onRefresh()]),
      }}
      items={memberships.data}
      getKey={({ id }) => id}
      gap={8}
      renderItem={(membership) => (
        <MembershipCard membership={membership} crewName={crew.name} />
      )}
      empty={{
        icon: 'users',
        title: t('rotations.detail.emptyTitle', { name: crew.name }),
        message: t(
          archived
            ? 'rotations.detail.archivedMessage'
            : 'rotations.detail.emptyMessage',
        ),
      }}
      header={
        <>
          <RotationNotices rotation={rotation} />
          <CrewChips
            crews={cycle.crews}
            memberCountsByCrew={rotation.memberCountsByCrew}
            selectedId={crew.id}
            onSelect={selectCrew}
          />
          <CrewCalendarCard cycle={cycle} crew={crew} />
          <TimeZoneNote />
          <SectionHeader
            title={t('rotations.members')}
            trailing={
              !archived && (
                <IconButton
                  icon="user-plus"
                  label={t('rotations.detail.addToCrew', { name: crew.name })}
                  onPress={() =>
                    navigation.navigate('AddCrewMembers', {
                      rotation,
                      crewId: crew.id,
                    })
                  }
                />
              )
            }
          />
        </>
      }
      footer={!archived && <ArchiveRotationButton rotation={rotation} />}
    />
  );
}
