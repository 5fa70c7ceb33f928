import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  QueryFallback,
  Screen,
  ScrollContent,
} from '@/components/common';
import { CrewRoster } from '@/components/rotations/CrewRoster';
import { RotationActions } from '@/components/rotations/RotationActions';
import { useRotation } from '@/hooks/resources/useRotations';
import type { ScreenProps } from '@/navigation/types';
import { joinDetails } from '@/utils/text';

export function RotationDetailScreen({
  navigation,
  route,
}: ScreenProps<'RotationDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useRotation(route.params.rotationId);
  const rotation = query.data;
  if (!rotation)
    return (
      <Screen title={t('rotations.rotation')}>
        <ScrollContent>
          <QueryFallback
            query={query}
            skeleton={{ blockHeights: [48, 400], rowCount: 2 }}
          />
        </ScrollContent>
      </Screen>
    );

  return (
    <Screen
      title={rotation.name}
      subtitle={joinDetails(
        t('rotations.crewCount', { count: rotation.cycle.crews.length }),
        t('rotations.memberCount', { count: rotation.memberCount }),
      )}
      actions={
        <IconButton
          icon="edit-2"
          label={t('rotations.edit')}
          onPress={() =>
            navigation.navigate('RotationForm', {
              rotation,
              isPublished: rotation.publishedThroughDate !== null,
            })
          }
        />
      }
      footer={<RotationActions rotation={rotation} />}
    >
      <CrewRoster rotation={rotation} onRefresh={query.refetch} />
    </Screen>
  );
}
