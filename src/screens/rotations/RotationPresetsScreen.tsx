import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListGroup,
  ListRow,
  QueryList,
  Screen,
  SectionHeader,
} from '@/components/common';
import { ContinuityRow } from '@/components/rotations/ContinuityRow';
import { CycleCard } from '@/components/rotations/CycleCard';
import { buildCustomCycle } from '@/components/rotations/cycleEdits';
import { useServices } from '@/contexts/ServicesContext';
import { useRotationPresets } from '@/hooks/resources/useRotations';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import type { RotationInput } from '@/services/api/schema';

export function RotationPresetsScreen({
  navigation,
}: ScreenProps<'RotationPresets'>): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const today = useToday();
  const presets = useRotationPresets();
  const namesByPresetId: Record<string, string> = t('rotations.presets.names', {
    returnObjects: true,
  });
  const openForm = (rotation: RotationInput): void =>
    navigation.navigate('RotationForm', { rotation });

  return (
    <Screen title={t('rotations.presets.title')}>
      <QueryList
        query={presets}
        items={presets.data}
        getKey={({ id }) => id}
        skeleton={{ blockHeights: [140, 140, 140], rowCount: 0 }}
        empty={{
          icon: 'grid',
          title: t('common.form.noOptions'),
          message: t('rotations.presets.customHint'),
        }}
        header={
          <>
            <ListGroup>
              <ListRow
                leading={<IconTile icon="grid" tone="violet" />}
                title={t('rotations.presets.custom')}
                subtitle={t('rotations.presets.customHint')}
                onPress={() =>
                  openForm({
                    name: '',
                    cycle: buildCustomCycle(today, createId()),
                  })
                }
              />
            </ListGroup>
            <SectionHeader title={t('rotations.presets.common')} />
          </>
        }
        renderItem={({
          id,
          name: englishName,
          cycle,
          hoursPerWeek,
          isContinuous,
        }) => {
          const name = namesByPresetId[id] ?? englishName;
          return (
            <CycleCard
              {...{ name, cycle, hoursPerWeek }}
              onPress={() => openForm({ name, cycle })}
            >
              <ContinuityRow isContinuous={isContinuous} />
            </CycleCard>
          );
        }}
      />
    </Screen>
  );
}
