import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/common';
import { useSetRotationArchived } from '@/hooks/resources/useRotations';
import type { Rotation } from '@/services/api/schema';

export function RotationActions({
  rotation,
}: {
  rotation: Rotation;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setArchived = useSetRotationArchived(rotation.id);
  if (rotation.archived)
    return (
      <Button
        icon="rotate-ccw"
        label={t('rotations.archive.restore')}
        isLoading={setArchived.isPending}
        onPress={() => setArchived.mutate(false)}
      />
    );

  const isInUse =
    rotation.memberCount > 0 || rotation.publishedThroughDate !== null;
  return (
    <ButtonRow>
      <Button
        variant={isInUse ? 'secondary' : 'primary'}
        label={t('rotations.add.title')}
        onPress={() => navigation.navigate('AddCrewMembers', { rotation })}
      />
      {isInUse && (
        <Button
          label={t('rotations.publish.title')}
          onPress={() => navigation.navigate('PublishRotation', { rotation })}
        />
      )}
    </ButtonRow>
  );
}
