import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { SearchField } from './form/TextField';
import { Sheet } from './Sheet';

interface SearchSheetProps extends Omit<
  ComponentProps<typeof Sheet>,
  'hasList'
> {
  searchField: Omit<ComponentProps<typeof SearchField>, 'label'>;
}

/** A full-height sheet with a search field above its child, which is a virtualized list. */
export function SearchSheet({
  searchField,
  children,
  ...sheet
}: SearchSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet hasList {...sheet}>
      <View style={styles.search}>
        <SearchField label={t('common.search')} {...searchField} />
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter },
});
