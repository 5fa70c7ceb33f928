import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MetaRow } from '@/components/common';
import type { Rotation } from '@/services/api/schema';
import { CycleCard } from './CycleCard';
import { usePublicationStatus } from './usePublicationStatus';

export function RotationCard({ rotation }: { rotation: Rotation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = usePublicationStatus(rotation);
  return (
    <CycleCard
      name={rotation.name}
      cycle={rotation.cycle}
      hoursPerWeek={rotation.hoursPerWeek}
      onPress={() =>
        navigation.navigate('RotationDetail', { rotationId: rotation.id })
      }
    >
      {!rotation.archived && (
        <MetaRow
          icon="users"
          text={t('rotations.memberCount', { count: rotation.memberCount })}
        />
      )}
      <MetaRow icon={status.icon} color={status.tone} text={status.text} />
      {rotation.unpublishedMemberCount > 0 && (
        <MetaRow
          icon="alert-triangle"
          color="amber"
          text={t('rotations.status.unpublishedMembers', {
            count: rotation.unpublishedMemberCount,
          })}
        />
      )}
    </CycleCard>
  );
}
