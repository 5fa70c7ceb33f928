import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  QueryList,
  Screen,
  SearchField,
  useNoResultsState,
} from '@/components/common';
import { CatalogRow } from '@/components/organization/CatalogRow';
import { catalogIcons } from '@/components/organization/catalogs';
import { useCatalog } from '@/hooks/resources/useCatalog';
import { useOrganizationQuery } from '@/hooks/resources/useOrganizationSettings';
import type { ScreenProps } from '@/navigation/types';
import { matchesSearch } from '@/utils/text';

const maxRecordCountWithoutSearch = 10;

export function CatalogScreen({
  navigation,
  route,
}: ScreenProps<'Catalog'>): ReactNode {
  const { t } = useTranslation();
  const { kind } = route.params;
  const query = useOrganizationQuery();
  const records = useCatalog(kind);
  const noResultsState = useNoResultsState();
  const [search, setSearch] = useState('');
  const hint = t(`organization.${kind}.hint`);
  const visibleRecords = records
    .filter(({ name }) => matchesSearch(name, search))
    .sort((a, b) => Number(a.archived) - Number(b.archived));

  const header =
    records.length > maxRecordCountWithoutSearch || search ? (
      <SearchField
        label={t('common.search')}
        value={search}
        onChange={setSearch}
      />
    ) : (
      <AppText variant="small" color="secondaryText">
        {hint}
      </AppText>
    );

  return (
    <Screen
      title={t(`organization.${kind}.title`)}
      footer={
        <Button
          icon="plus"
          label={t(`organization.${kind}.add`)}
          onPress={() => navigation.navigate('CatalogForm', { kind })}
        />
      }
    >
      <QueryList
        query={query}
        items={visibleRecords}
        getKey={(record) => record.id}
        gap={8}
        header={records.length > 0 && header}
        empty={
          records.length > 0
            ? noResultsState
            : {
                ...catalogIcons[kind],
                title: t(`organization.${kind}.empty`),
                message: hint,
              }
        }
        renderItem={(record) => <CatalogRow kind={kind} record={record} />}
      />
    </Screen>
  );
}
