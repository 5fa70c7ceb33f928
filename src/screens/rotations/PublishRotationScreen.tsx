import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  ErrorNotice,
  Screen,
  ScrollContent,
} from '@/components/common';
import { GenerationForm } from '@/components/rotations/GenerationForm';
import { GenerationProgress } from '@/components/rotations/GenerationProgress';
import { useGenerationRun } from '@/hooks/resources/useGeneration';
import type { ScreenProps } from '@/navigation/types';

export function PublishRotationScreen({
  navigation,
  route,
}: ScreenProps<'PublishRotation'>): ReactNode {
  const { t } = useTranslation();
  const { rotation, endDate } = route.params;
  const { generation, mutation, discardGeneration } = useGenerationRun(
    rotation.id,
    rotation.unfinishedGeneration,
  );
  if (!generation)
    return <GenerationForm {...{ rotation, endDate, mutation }} />;

  const footer = generation.isComplete ? (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <>
      <ErrorNotice error={mutation.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('rotations.publish.startOver')}
          onPress={discardGeneration}
        />
        <Button
          label={t('rotations.publish.resume')}
          onPress={() => mutation.mutate(generation)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      kind="modal"
      title={t('rotations.publish.title')}
      subtitle={rotation.name}
      footer={!mutation.isPending && footer}
    >
      <ScrollContent>
        <GenerationProgress
          generation={generation}
          isRunning={mutation.isPending}
        />
      </ScrollContent>
    </Screen>
  );
}
