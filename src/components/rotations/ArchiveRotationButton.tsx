import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/common';
import { useSetRotationArchived } from '@/hooks/resources/useRotations';
import type { Rotation } from '@/services/api/schema';

export function ArchiveRotationButton({
  rotation,
}: {
  rotation: Rotation;
}): ReactNode {
  const { t } = useTranslation();
  const setArchived = useSetRotationArchived(rotation.id);
  return (
    <ConfirmButton
      isDestructive
      icon="archive"
      label={t('rotations.archive.action')}
      title={t('rotations.archive.title', { name: rotation.name })}
      message={t(
        rotation.publishedThroughDate
          ? 'rotations.archive.publishedMessage'
          : 'rotations.archive.message',
      )}
      confirmLabel={t('rotations.archive.confirm')}
      onConfirm={() => setArchived.mutate(true)}
    />
  );
}
