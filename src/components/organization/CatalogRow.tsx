import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile, ListGroup, ListRow } from '@/components/common';
import type { CatalogKind, CatalogRecord } from '@/hooks/resources/useCatalog';
import { joinDetails } from '@/utils/text';
import { catalogIcons } from './catalogs';

interface CatalogRowProps {
  kind: CatalogKind;
  record: CatalogRecord;
}

function describeRecord(t: TFunction, record: CatalogRecord): string {
  if ('unit' in record)
    return t(`organization.ptoUnits.countedIn.${record.unit}`);
  if ('geofence' in record)
    return record.geofence ? t('organization.units.ownWorkArea') : '';
  const { minRestHours, maxContinuousHours } = record;
  return joinDetails(
    minRestHours !== null &&
      t('organization.limits.restSummary', { hours: minRestHours }),
    maxContinuousHours !== null &&
      t('organization.limits.continuousSummary', { hours: maxContinuousHours }),
  );
}

export function CatalogRow({ kind, record }: CatalogRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={
          record.archived ? (
            <IconTile icon="archive" tone="gray" />
          ) : (
            <IconTile {...catalogIcons[kind]} />
          )
        }
        title={record.name}
        subtitle={describeRecord(t, record)}
        detail={
          record.archived && (
            <Badge label={t('organization.catalog.archived')} />
          )
        }
        onPress={() =>
          navigation.navigate('CatalogForm', { kind, recordId: record.id })
        }
      />
    </ListGroup>
  );
}
