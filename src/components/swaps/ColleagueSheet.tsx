import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Notice,
  QueryList,
  SearchSheet,
  SectionHeader,
  useNoResultsState,
} from '@/components/common';
import { useSwapColleagueOptions } from '@/hooks/resources/useSwaps';
import { useProblemText } from '@/hooks/useProblemText';
import { useSearch } from '@/hooks/useSearch';
import type { SwapColleagueOption } from '@/services/api/schema';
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
  const search = useSearch();
  const options = useSwapColleagueOptions({
    requesterShiftId,
    search: search.term,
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
    <SearchSheet
      searchField={search.field}
      title={t('requests.form.chooseColleague')}
      onClose={onClose}
    >
      <QueryList
        query={options}
        items={options.data?.items}
        getKey={(colleague) => colleague.id}
        gap={0}
        header={allowsAnyone && !search.term && renderOption(null)}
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
    </SearchSheet>
  );
}
