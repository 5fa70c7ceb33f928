import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import type { Rotation } from '@/services/api/schema';
import { usePublicationStatus } from './usePublicationStatus';

export function RotationNotices({
  rotation,
}: {
  rotation: Rotation;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    publishedThroughDate: endDate,
    unpublishedMemberCount,
    unfinishedGeneration,
  } = rotation;
  return (
    <>
      <Notice
        {...usePublicationStatus(rotation)}
        action={
          unfinishedGeneration && {
            label: t('rotations.publish.resume'),
            onPress: () => navigation.navigate('PublishRotation', { rotation }),
          }
        }
      />
      {endDate !== null &&
        unpublishedMemberCount > 0 &&
        !unfinishedGeneration && (
          <Notice
            tone="amber"
            text={t('rotations.status.unpublishedMembers', {
              count: unpublishedMemberCount,
            })}
            action={{
              label: t('rotations.detail.publishMissing'),
              onPress: () =>
                navigation.navigate('PublishRotation', { rotation, endDate }),
            }}
          />
        )}
    </>
  );
}
