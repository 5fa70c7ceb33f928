import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacing } from '@/theme';
import { joinDetails, matchesSearch } from '@/utils/text';
import { Button } from '../Button';
import { EmptyState, useNoResultsState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { contentPadding } from '../ScrollContent';
import { Sheet } from '../Sheet';
import { SearchField } from './TextField';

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
  const isSearchable = options.length > maxOptionCountWithoutSearch;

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

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasList={isSearchable}
      footer={
        isMultiple && <Button label={t('common.done')} onPress={onClose} />
      }
    >
      {isSearchable ? (
        <>
          <View style={{ paddingHorizontal: spacing.gutter }}>
            <SearchField
              label={t('common.search')}
              value={search}
              onChange={setSearch}
            />
          </View>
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
        </>
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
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
