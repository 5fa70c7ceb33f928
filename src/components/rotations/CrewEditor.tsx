import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Field,
  IconButton,
  SectionHeader,
  StepperField,
  TextField,
} from '@/components/common';
import { useServices } from '@/contexts/ServicesContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { RotationCycle } from '@/services/api/schema';
import { addDays } from '@/utils/dates';
import { CrewCalendarCard } from './CrewCalendarCard';
import { CrewChips, useCrewSelection } from './CrewChips';
import {
  addCrew,
  advanceSymbol,
  copyPattern,
  maxCrewCount,
  removeCrew,
  updateCrew,
} from './cycleEdits';
import { PatternGrid } from './PatternGrid';

interface CrewEditorProps {
  cycle: RotationCycle;
  onChange: (cycle: RotationCycle) => void;
  nameError: string | undefined;
}

/** Edits one crew at a time, above its calendar. */
export function CrewEditor({
  cycle,
  onChange,
  nameError,
}: CrewEditorProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { createId } = useServices();
  const [crew, selectCrew] = useCrewSelection(cycle.crews);
  if (!crew) return null;

  const addAndSelectCrew = (): void => {
    const id = createId();
    onChange(addCrew(cycle, crew, id));
    selectCrew(id);
  };

  return (
    <>
      <SectionHeader
        title={t('rotations.crews')}
        trailing={
          <IconButton
            icon="plus"
            label={t('rotations.form.addCrew')}
            isDisabled={cycle.crews.length >= maxCrewCount}
            onPress={addAndSelectCrew}
          />
        }
      />
      <CrewChips
        crews={cycle.crews}
        selectedId={crew.id}
        onSelect={selectCrew}
      />
      <Card>
        <TextField
          label={t('rotations.form.crewName')}
          maxLength={20}
          value={crew.name}
          error={nameError}
          onChange={(name) => onChange(updateCrew(cycle, crew.id, { name }))}
        />
        <Field
          label={t('rotations.form.pattern')}
          hint={t('rotations.form.patternHint')}
        >
          <PatternGrid
            cycle={cycle}
            pattern={crew.pattern}
            onDayPress={(dayIndex) =>
              onChange(advanceSymbol(cycle, crew, dayIndex))
            }
          />
        </Field>
        {cycle.crews.some(({ pattern }) => pattern !== crew.pattern) && (
          <Button
            variant="secondary"
            icon="copy"
            label={t('rotations.form.copyPattern')}
            onPress={() => onChange(copyPattern(cycle, crew))}
          />
        )}
        <StepperField
          label={t('rotations.form.offset')}
          hint={t('rotations.form.offsetHint', {
            date: formatter.formatDate(
              addDays(cycle.anchorDate, crew.offsetDays),
            ),
          })}
          min={0}
          max={crew.pattern.length - 1}
          value={crew.offsetDays}
          formatValue={(count) => t('common.time.days', { count })}
          onChange={(offsetDays) =>
            onChange(updateCrew(cycle, crew.id, { offsetDays }))
          }
        />
        {cycle.crews.length > 1 && (
          <Button
            variant="dangerLink"
            icon="trash-2"
            label={t('rotations.form.removeCrew')}
            onPress={() => onChange(removeCrew(cycle, crew.id))}
          />
        )}
      </Card>
      <CrewCalendarCard cycle={cycle} crew={crew} />
    </>
  );
}
