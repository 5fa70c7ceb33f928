import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  ErrorNotice,
  MetaRow,
  Screen,
  ScrollContent,
  SectionHeader,
} from '@/components/common';
import { useShareTemplate } from '@/hooks/resources/useExports';
import type { ImportKind } from '@/services/api/schema';
import { formatTiles, tableFormats } from './formats';
import { KindChoice } from './KindChoice';

interface ImportStartProps {
  kind: ImportKind;
  onKindChange: (kind: ImportKind) => void;
  onPickFile: () => void;
}

export function ImportStart({
  kind,
  onKindChange,
  onPickFile,
}: ImportStartProps): ReactNode {
  const { t } = useTranslation();
  const shareTemplate = useShareTemplate();

  return (
    <Screen
      title={t('imports.start.title')}
      footer={
        <Button
          icon="upload"
          label={t('imports.start.chooseFile')}
          onPress={onPickFile}
        />
      }
    >
      <ScrollContent>
        <KindChoice hintKey="importHint" value={kind} onChange={onKindChange} />
        <SectionHeader title={t('imports.start.ownFile')} />
        <Card>
          <MetaRow icon="columns" text={t(`imports.${kind}.columnsHint`)} />
          <MetaRow icon="repeat" text={t(`imports.${kind}.repeatHint`)} />
          <MetaRow icon="eye" text={t('imports.start.previewHint')} />
          <MetaRow icon="file" text={t('imports.start.limits')} />
        </Card>
        <SectionHeader title={t('imports.start.template')} />
        <Card>
          <AppText variant="small" color="secondaryText">
            {t('imports.start.templateHint')}
          </AppText>
          <ButtonRow>
            {tableFormats.map((format) => (
              <Button
                key={format}
                variant="secondary"
                icon={formatTiles[format].icon}
                label={t(`imports.formats.${format}`)}
                isLoading={
                  shareTemplate.isPending &&
                  shareTemplate.variables.format === format
                }
                onPress={() => shareTemplate.mutate({ kind, format })}
              />
            ))}
          </ButtonRow>
          <ErrorNotice error={shareTemplate.error} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
