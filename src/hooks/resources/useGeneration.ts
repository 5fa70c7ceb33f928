import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type MutationResult, useApiMutation } from '@/hooks/useApiMutation';
import { type QueryResult, useApiQuery } from '@/hooks/useApiQuery';
import { unwrapResponse } from '@/services/api/client';
import type {
  Generation,
  GenerationInput,
  RotationPlan,
} from '@/services/api/schema';

export function useGenerationPreview(
  rotationId: string,
  body: GenerationInput,
): QueryResult<RotationPlan> {
  return useApiQuery({
    queryKey: ['rotation', rotationId, 'generationPreview', body],
    topics: ['members'],
    load: (api) =>
      unwrapResponse(
        api.POST('/rotations/{id}/generation-preview', {
          params: { path: { id: rotationId } },
          body,
        }),
      ),
  });
}

interface GenerationRun {
  /** The progress after the latest batch. */
  generation: Generation | undefined;
  /** Starts a generation from an input, or resumes a stored one, and advances it until it is complete. */
  mutation: MutationResult<Generation, GenerationInput | Generation>;
  discardGeneration: () => void;
}

export function useGenerationRun(
  rotationId: string,
  unfinishedGeneration: Generation | undefined,
): GenerationRun {
  const { t } = useTranslation();
  const [generation, setGeneration] = useState(unfinishedGeneration);
  const mutation = useApiMutation({
    async send(api, start: GenerationInput | Generation) {
      let progress =
        'isComplete' in start
          ? start
          : await unwrapResponse(
              api.POST('/rotations/{id}/generations', {
                params: { path: { id: rotationId } },
                body: start,
              }),
            );
      const path = { id: progress.id };
      setGeneration(progress);
      while (!progress.isComplete) {
        progress = await unwrapResponse(
          api.POST('/generations/{id}/advance', { params: { path } }),
        );
        setGeneration(progress);
      }
      return progress;
    },
    getSuccessMessage: () => t('rotations.publish.updated'),
  });

  function discardGeneration(): void {
    mutation.reset();
    setGeneration(undefined);
  }

  return { generation, mutation, discardGeneration };
}
