import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryList, Screen } from '@/components/common';
import { RotationCard } from '@/components/rotations/RotationCard';
import { useRotations } from '@/hooks/resources/useRotations';
import type { ScreenProps } from '@/navigation/types';

export function RotationsScreen({
  navigation,
}: ScreenProps<'Rotations'>): ReactNode {
  const { t } = useTranslation();
  const rotations = useRotations();
  return (
    <Screen
      title={t('rotations.title')}
      footer={
        <Button
          icon="plus"
          label={t('rotations.new')}
          onPress={() => navigation.navigate('RotationPresets')}
        />
      }
    >
      <QueryList
        query={rotations}
        items={rotations.data}
        getKey={({ id }) => id}
        skeleton={{ blockHeights: [170, 170], rowCount: 0 }}
        empty={{
          icon: 'refresh-cw',
          title: t('rotations.emptyTitle'),
          message: t('rotations.emptyMessage'),
        }}
        renderItem={(rotation) => <RotationCard rotation={rotation} />}
      />
    </Screen>
  );
}
