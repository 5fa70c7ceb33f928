import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Badge,
  Button,
  ListRow,
  QueryList,
  SearchField,
  Sheet,
  useNoResultsState,
} from '@/components/common';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useProblemText } from '@/hooks/useProblemText';
import { useRecordName } from '@/hooks/useRecordName';
import {
  type AssigneeFilter,
  useAssigneeOptions,
} from '@/hooks/useShiftEditing';
import type { MemberRef } from '@/services/api/schema';
import { spacing } from '@/theme';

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
  const [search, setSearch] = useState('');
  const options = useAssigneeOptions({
    ...filter,
    search: useDebouncedValue(search) || undefined,
  });

  function selectMember(member: MemberRef | null): void {
    onChange(member);
    onClose();
  }

  return (
    <Sheet
      hasList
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
      <View style={styles.search}>
        <SearchField
          label={t('common.search')}
          value={search}
          onChange={setSearch}
        />
      </View>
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter },
});
