import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  IconTile,
  ListRow,
  MetaRow,
  ProgressBar,
} from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { Generation } from '@/services/api/schema';
import { ShiftCountCards } from './PlanSummary';

const appearancesByState = {
  running: { icon: 'refresh-cw', tone: 'blue' },
  interrupted: { icon: 'alert-triangle', tone: 'amber' },
  complete: { icon: 'check-circle', tone: 'green' },
} as const;

export function GenerationProgress({
  generation,
  isRunning,
}: {
  generation: Generation;
  isRunning: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { mode, processedMemberCount, memberCount, startDate, endDate } =
    generation;
  const incompleteState = isRunning ? 'running' : 'interrupted';
  const state = generation.isComplete ? 'complete' : incompleteState;
  const { icon, tone } = appearancesByState[state];
  return (
    <>
      <Card>
        <ListRow
          isCompact
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`rotations.publish.modes.${mode}.${state}`)}
          subtitle={[startDate, endDate]
            .map((date) => formatter.formatDate(date, 'withYear'))
            .join(' – ')}
        />
        <AppText variant="figure" aria-live="polite" isTabular>
          {t('rotations.publish.progress', {
            processedMemberCount,
            count: memberCount,
          })}
        </AppText>
        <ProgressBar
          segments={[
            { fraction: processedMemberCount / Math.max(memberCount, 1), tone },
          ]}
        />
        <MetaRow icon="info" text={t(`rotations.publish.hints.${state}`)} />
      </Card>
      <ShiftCountCards
        counts={{ ...generation, memberCount: processedMemberCount }}
      />
    </>
  );
}
