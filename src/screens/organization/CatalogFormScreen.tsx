import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmButton, FormScreen, Notice } from '@/components/common';
import { CatalogFields } from '@/components/organization/CatalogFields';
import {
  type CatalogKind,
  type CatalogRecord,
  type CatalogValues,
  useCatalog,
  useChangeCatalog,
} from '@/hooks/resources/useCatalog';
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
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toCatalogValues(kind, record),
  });

  function renderRemovalButton(
    action: 'archive' | 'delete',
    { id, name }: CatalogRecord,
  ): ReactNode {
    return (
      <ConfirmButton
        isDestructive={action === 'delete'}
        icon={action === 'delete' ? 'trash-2' : 'archive'}
        label={t(`organization.catalog.${action}.action`)}
        title={t(`organization.catalog.${action}.title`, { name })}
        message={t(`organization.catalog.${action}.message`)}
        onConfirm={() => mutation.mutate({ action, id })}
      />
    );
  }

  return (
    <FormScreen
      title={t(`organization.${kind}.${recordId ? 'edit' : 'add'}`)}
      submitLabel={t('common.save')}
      mutation={mutation}
      control={control}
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
            renderRemovalButton('archive', record)
          )}
          {renderRemovalButton('delete', record)}
        </>
      )}
    </FormScreen>
  );
}
