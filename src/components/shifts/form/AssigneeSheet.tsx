import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  ListRow,
  QueryList,
  SearchSheet,
  useNoResultsState,
} from '@/components/common';
import {
  type AssigneeFilter,
  useAssigneeOptions,
} from '@/hooks/resources/useShiftEditing';
import { useProblemText } from '@/hooks/useProblemText';
import { useRecordName } from '@/hooks/useRecordName';
import { useSearch } from '@/hooks/useSearch';
import type { MemberRef } from '@/services/api/schema';

interface AssigneeSheetProps {
  filter: AssigneeFilter;
  value: MemberRef | null;
  onChange: (member: MemberRef | null) => void;
  isOptional: boolean;
  onClose: () => void;
}

/** Lists the eligible members first, then the others with the reason that they cannot work the shift. */
export function AssigneeSheet({
  filter,
  value,
  onChange,
  isOptional,
  onClose,
}: AssigneeSheetProps): ReactNode {
  const { t } = useTranslation();
  const getRecordName = useRecordName();
  const { describeConflict } = useProblemText();
  const search = useSearch();
  const options = useAssigneeOptions({
    ...filter,
    search: search.term,
  });

  function selectMember(member: MemberRef | null): void {
    onChange(member);
    onClose();
  }

  return (
    <SearchSheet
      searchField={search.field}
      title={t('schedule.form.assignee')}
      onClose={onClose}
      footer={
        isOptional &&
        value && (
          <Button
            variant="secondary"
            label={t('schedule.form.leaveUnassigned')}
            onPress={() => selectMember(null)}
          />
        )
      }
    >
      <QueryList
        query={options}
        items={options.data}
        getKey={(option) => option.id}
        gap={0}
        empty={useNoResultsState()}
        renderItem={({ id, displayName, unitIds, conflict }) => (
          <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={
              conflict
                ? describeConflict(conflict)
                : unitIds.map(getRecordName).join(', ')
            }
            detail={
              !conflict && (
                <Badge tone="green" label={t('schedule.form.eligible')} />
              )
            }
            selection={{ role: 'radio', isSelected: id === value?.id }}
            isDisabled={!!conflict}
            onPress={() => selectMember({ id, displayName })}
          />
        )}
      />
    </SearchSheet>
  );
}
