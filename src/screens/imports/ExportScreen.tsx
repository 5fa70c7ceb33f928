import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DateRangeField,
  ErrorNotice,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScrollContent,
  SectionHeader,
  SelectField,
  toRecordOptions,
} from '@/components/common';
import { formatTiles, tableFormats } from '@/components/imports/formats';
import { KindChoice } from '@/components/imports/KindChoice';
import { useOrganization } from '@/contexts/MemberContext';
import {
  type ExportRequest,
  useShareExport,
} from '@/hooks/resources/useExports';
import { useToday } from '@/hooks/useNow';
import { getDateRange } from '@/utils/dates';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { units } = useOrganization();
  const shareExport = useShareExport();
  const [request, setRequest] = useState<ExportRequest>({
    kind: 'members',
    format: 'xlsx',
    dates: getDateRange(useToday(), 'month'),
    unitId: null,
  });

  function updateRequest(changes: Partial<ExportRequest>): void {
    shareExport.reset();
    setRequest({ ...request, ...changes });
  }

  const footer = (
    <>
      <ErrorNotice error={shareExport.error} />
      <Button
        icon="share"
        label={t(`imports.${request.kind}.export`)}
        isLoading={shareExport.isPending}
        onPress={() => shareExport.mutate(request)}
      />
    </>
  );

  return (
    <Screen title={t('imports.export.title')} footer={footer}>
      <ScrollContent>
        <KindChoice
          hintKey="exportHint"
          value={request.kind}
          onChange={(kind) => updateRequest({ kind })}
        />
        {request.kind === 'shifts' && (
          <Card>
            <DateRangeField
              label={t('imports.export.dates')}
              value={request.dates}
              onChange={(dates) => updateRequest({ dates })}
            />
            <SelectField<string | null>
              icon="map-pin"
              label={t('common.fields.unit')}
              options={[
                { value: null, label: t('common.fields.allUnits') },
                ...toRecordOptions(units),
              ]}
              value={request.unitId}
              onChange={(unitId) => updateRequest({ unitId })}
            />
          </Card>
        )}
        <SectionHeader title={t('imports.export.format')} />
        <ListGroup>
          {tableFormats.map((format) => (
            <ListRow
              key={format}
              leading={<IconTile {...formatTiles[format]} />}
              title={t(`imports.formats.${format}`)}
              subtitle={t(
                format === 'csv'
                  ? 'imports.export.csvHint'
                  : `imports.${request.kind}.xlsxHint`,
              )}
              selection={{
                role: 'radio',
                isSelected: request.format === format,
              }}
              onPress={() => updateRequest({ format })}
            />
          ))}
        </ListGroup>
        <Notice tone="gray" text={t(`imports.${request.kind}.exportNote`)} />
      </ScrollContent>
    </Screen>
  );
}
