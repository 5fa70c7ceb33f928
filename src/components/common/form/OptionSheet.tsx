import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails, matchesSearch } from '@/utils/text';
import { Button } from '../Button';
import { EmptyState, useNoResultsState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { contentPadding } from '../ScrollContent';
import { SearchSheet } from '../SearchSheet';
import { Sheet } from '../Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValues: Value[];
  /** A single choice closes the sheet; with `isMultiple` it stays open until Done. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  isMultiple?: boolean;
}

const maxOptionCountWithoutSearch = 10;

export function OptionSheet<Value>({
  title,
  options,
  selectedValues,
  onSelect,
  onClose,
  isMultiple,
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const noResultsState = useNoResultsState();
  const [search, setSearch] = useState('');
  const sheetProps = {
    title,
    onClose,
    footer: isMultiple && <Button label={t('common.done')} onPress={onClose} />,
  };

  const renderOption = ({
    value,
    label,
    description,
  }: Option<Value>): ReactElement => (
    <ListRow
      key={String(value)}
      title={label}
      subtitle={description}
      selection={{
        role: isMultiple ? 'checkbox' : 'radio',
        isSelected: selectedValues.includes(value),
      }}
      onPress={() => {
        onSelect(value);
        if (!isMultiple) onClose();
      }}
    />
  );

  if (options.length > maxOptionCountWithoutSearch)
    return (
      <SearchSheet
        searchField={{ value: search, onChange: setSearch }}
        {...sheetProps}
      >
        <FlashList
          data={options.filter((option) =>
            matchesSearch(
              joinDetails(option.label, option.description),
              search,
            ),
          )}
          renderItem={({ item }) => renderOption(item)}
          ListEmptyComponent={<EmptyState {...noResultsState} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentPadding}
        />
      </SearchSheet>
    );

  return (
    <Sheet {...sheetProps}>
      <View>{options.map(renderOption)}</View>
      {options.length === 0 && (
        <EmptyState
          icon="inbox"
          tone="gray"
          title={t('common.form.noOptions')}
          message={t('common.form.noOptionsHint')}
        />
      )}
    </Sheet>
  );
}
