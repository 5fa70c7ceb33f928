import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  SectionHeader,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import type { WriteOptions } from '@/hooks/resources/useImports';
import type { ScreenProps } from '@/navigation/types';
import type { ImportKind, ImportReport } from '@/services/api/schema';
import { getDate } from '@/utils/dates';
import { ImportCounts } from './ImportCounts';

interface ImportResultProps {
  kind: ImportKind;
  report: ImportReport;
  options: WriteOptions;
}

const stepTiles = {
  rotations: { icon: 'refresh-cw', tone: 'blue' },
  importShifts: { icon: 'upload', tone: 'violet' },
  members: { icon: 'users', tone: 'green' },
  drafts: { icon: 'edit-3', tone: 'amber' },
  schedule: { icon: 'calendar', tone: 'blue' },
} as const;

type StepName = keyof typeof stepTiles;
type Outcome = 'invited' | 'enrolled' | 'drafted' | 'published';

const stepsByOutcome: Record<Outcome, StepName[]> = {
  invited: ['rotations', 'importShifts', 'members'],
  enrolled: ['rotations', 'importShifts', 'members'],
  drafted: ['drafts', 'importShifts'],
  published: ['schedule', 'importShifts'],
};

function getOutcome({ kind, report, options }: ImportResultProps): Outcome {
  if (kind === 'members')
    return report.invitationCount > 0 ? 'invited' : 'enrolled';
  return options.saveAsDrafts ? 'drafted' : 'published';
}

export function ImportResult(props: ImportResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  const { code, timeZone } = useOrganization();
  const outcome = getOutcome(props);
  const firstShift = props.report.sampleRows.find(
    ({ action }) => action !== 'skip',
  )?.shift;

  const stepActions: Record<StepName, () => void> = {
    rotations: () => navigation.replace('Rotations'),
    importShifts: () => navigation.replace('Import', { kind: 'shifts' }),
    members: () => navigation.popTo('Members'),
    drafts: () => navigation.replace('Drafts'),
    schedule: () =>
      navigation.popTo('Tabs', {
        screen: 'Schedule',
        params: {
          view: 'organization',
          date: firstShift && getDate(firstShift.start, timeZone),
        },
      }),
  };

  return (
    <Screen
      title={t('imports.start.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ScrollContent>
        <EmptyState
          icon="check"
          tone="green"
          title={t(`imports.${props.kind}.resultTitle`)}
          message={t(`imports.result.${outcome}`, { code })}
        />
        <ImportCounts report={props.report} stage="result" />
        <SectionHeader title={t('imports.result.next')} />
        <ListGroup>
          {stepsByOutcome[outcome].map((step) => (
            <ListRow
              key={step}
              leading={<IconTile {...stepTiles[step]} />}
              title={t(`imports.steps.${step}.title`)}
              subtitle={t(`imports.steps.${step}.hint`)}
              onPress={stepActions[step]}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
