import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, FormScreen, Notice } from '@/components/common';
import { CatalogFields } from '@/components/organization/CatalogFields';
import {
  type CatalogKind,
  type CatalogRecord,
  type CatalogValues,
  useCatalog,
  useChangeCatalog,
} from '@/hooks/useCatalog';
import type { ScreenProps } from '@/navigation/types';

function toCatalogValues(
  kind: CatalogKind,
  record?: CatalogRecord,
): CatalogValues {
  if (!record)
    return kind === 'ptoTypes' ? { name: '', unit: 'hours' } : { name: '' };
  if ('unit' in record) return { name: record.name, unit: record.unit };
  if ('geofence' in record) return { name: record.name };
  const { name, minRestHours, maxContinuousHours } = record;
  return { name, minRestHours, maxContinuousHours };
}

export function CatalogFormScreen({
  route,
}: ScreenProps<'CatalogForm'>): ReactNode {
  const { t } = useTranslation();
  const { kind, recordId } = route.params;
  const record = useCatalog(kind).find(({ id }) => id === recordId);
  const mutation = useChangeCatalog(kind);
  const [removal, setRemoval] = useState<'archive' | 'delete'>();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toCatalogValues(kind, record),
  });

  return (
    <FormScreen
      title={t(`organization.${kind}.${recordId ? 'edit' : 'add'}`)}
      submitLabel={t('common.save')}
      mutation={mutation}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) =>
        mutation.mutate(
          recordId
            ? { action: 'update', id: recordId, values }
            : { action: 'create', values },
        ),
      )}
    >
      {record?.archived && (
        <Notice
          tone="gray"
          icon="archive"
          text={t('organization.catalog.archivedNotice')}
        />
      )}
      <CatalogFields kind={kind} control={control} />
      {record && (
        <>
          {record.archived ? (
            <Button
              variant="secondary"
              icon="rotate-ccw"
              label={t('organization.catalog.restore')}
              onPress={() =>
                mutation.mutate({ action: 'restore', id: record.id })
              }
            />
          ) : (
            <Button
              variant="secondary"
              icon="archive"
              label={t('organization.catalog.archive.action')}
              onPress={() => setRemoval('archive')}
            />
          )}
          <Button
            variant="dangerLink"
            icon="trash-2"
            label={t('organization.catalog.delete.action')}
            onPress={() => setRemoval('delete')}
          />
        </>
      )}
      {record && removal && (
        <ConfirmSheet
          isDestructive={removal === 'delete'}
          title={t(`organization.catalog.${removal}.title`, {
            name: record.name,
          })}
          message={t(`organization.catalog.${removal}.message`)}
          confirmLabel={t(`organization.catalog.${removal}.action`)}
          onConfirm={() => {
            setRemoval(undefined);
            mutation.mutate({ action: removal, id: record.id });
          }}
          onClose={() => setRemoval(undefined)}
        />
      )}
    </FormScreen>
  );
}
