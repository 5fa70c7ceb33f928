import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ConfirmSheet,
  ErrorNotice,
  Notice,
  Screen,
  ScrollContent,
  SegmentedControl,
} from '@/components/common';
import { useGenerationPreview } from '@/hooks/resources/useGeneration';
import { useToday } from '@/hooks/useNow';
import type {
  GenerationInput,
  GenerationMode,
  Rotation,
} from '@/services/api/schema';
import type { CalendarDate } from '@/utils/dates';
import {
  buildGenerationRange,
  GenerationDatesCard,
} from './GenerationDatesCard';
import { hasChanges, PlanSummary } from './PlanSummary';
import { PreviewSection } from './PreviewSection';

interface GenerationFormProps {
  rotation: Rotation;
  /** A year from today by default. */
  endDate?: CalendarDate;
  mutation: {
    isPending: boolean;
    error: unknown;
    mutate: (input: GenerationInput) => void;
  };
}

const modes: GenerationMode[] = ['extend', 'replace', 'withdraw'];

export function GenerationForm({
  rotation,
  endDate,
  mutation,
}: GenerationFormProps): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<GenerationMode>('extend');
  const [range, setRange] = useState(buildGenerationRange(useToday(), endDate));
  const [isConfirming, setIsConfirming] = useState(false);
  const input = { ...range, mode };
  const preview = useGenerationPreview(rotation.id, input);
  const removedShiftCount = preview.data?.removedShiftCount ?? 0;
  const submitLabel = t(`rotations.publish.modes.${mode}.submit`);
  const startGeneration = (): void => mutation.mutate(input);

  function changeMode(nextMode: GenerationMode): void {
    setMode(nextMode);
    setRange(
      buildGenerationRange(
        range.startDate,
        nextMode === 'extend' ? endDate : rotation.publishedThroughDate,
      ),
    );
  }

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        variant={mode === 'withdraw' ? 'danger' : 'primary'}
        label={submitLabel}
        isDisabled={!preview.data || !hasChanges(preview.data)}
        isLoading={mutation.isPending}
        onPress={
          removedShiftCount > 0 ? () => setIsConfirming(true) : startGeneration
        }
      />
    </>
  );

  return (
    <Screen
      kind="modal"
      title={t('rotations.publish.title')}
      subtitle={rotation.name}
      footer={footer}
    >
      <ScrollContent>
        {rotation.publishedThroughDate !== null && (
          <SegmentedControl
            options={modes.map((value) => ({
              value,
              label: t(`rotations.publish.modes.${value}.label`),
            }))}
            value={mode}
            onChange={changeMode}
          />
        )}
        <AppText variant="small" color="secondaryText">
          {t(`rotations.publish.modes.${mode}.hint`)}
        </AppText>
        <GenerationDatesCard value={range} onChange={setRange} />
        <PreviewSection query={preview}>
          {(plan) =>
            hasChanges(plan) ? (
              <PlanSummary plan={plan} />
            ) : (
              <Notice text={t(`rotations.publish.modes.${mode}.noChanges`)} />
            )
          }
        </PreviewSection>
      </ScrollContent>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('rotations.publish.confirmTitle', {
            count: removedShiftCount,
          })}
          message={t('rotations.publish.confirmMessage')}
          confirmLabel={submitLabel}
          mutation={mutation}
          onConfirm={startGeneration}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
