import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Notice,
  QueryList,
  SearchField,
  SectionHeader,
  Sheet,
  useNoResultsState,
} from '@/components/common';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useProblemText } from '@/hooks/useProblemText';
import { useSwapColleagueOptions } from '@/hooks/useSwaps';
import type { SwapColleagueOption } from '@/services/api/schema';
import { spacing } from '@/theme';
import { ColleagueRow } from './ColleagueRow';

export interface ColleaguePickerProps {
  requesterShiftId: string;
  /** Offers "Anyone eligible", whose value is null. */
  allowsAnyone: boolean;
  value: SwapColleagueOption | null;
  onChange: (colleague: SwapColleagueOption | null) => void;
}

export function ColleagueSheet({
  requesterShiftId,
  allowsAnyone,
  value,
  onChange,
  onClose,
}: ColleaguePickerProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { describeConflict } = useProblemText();
  const [search, setSearch] = useState('');
  const options = useSwapColleagueOptions({
    requesterShiftId,
    search: useDebouncedValue(search) || undefined,
  });
  const firstWithConflict = options.data?.items.find(
    ({ conflict }) => conflict,
  );

  const renderOption = (colleague: SwapColleagueOption | null): ReactNode => (
    <ColleagueRow
      colleague={colleague}
      subtitle={colleague?.conflict && describeConflict(colleague.conflict)}
      selection={{ role: 'radio', isSelected: colleague?.id === value?.id }}
      onPress={() => {
        onChange(colleague);
        onClose();
      }}
    />
  );

  return (
    <Sheet hasList title={t('requests.form.chooseColleague')} onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          label={t('common.search')}
          value={search}
          onChange={setSearch}
        />
      </View>
      <QueryList
        query={options}
        items={options.data?.items}
        getKey={(colleague) => colleague.id}
        gap={0}
        header={allowsAnyone && search === '' && renderOption(null)}
        footer={
          options.data?.isTruncated && (
            <Notice tone="gray" text={t('requests.form.moreColleagues')} />
          )
        }
        empty={useNoResultsState()}
        renderItem={(colleague) => (
          <>
            {colleague === firstWithConflict && (
              <SectionHeader
                title={t('requests.form.colleaguesWithConflict')}
              />
            )}
            {renderOption(colleague)}
          </>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter },
});
