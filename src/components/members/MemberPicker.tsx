import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  type FieldProps,
  ListRow,
  PickerField,
  QueryList,
  SearchSheet,
  useNoResultsState,
} from '@/components/common';
import {
  type MemberFilter,
  useMemberList,
} from '@/hooks/resources/useMemberList';
import { useSearch } from '@/hooks/useSearch';
import type { Member } from '@/services/api/schema';
import { useMemberSummary } from './useMemberSummary';

interface MemberPickerProps {
  value: Member[];
  onChange: (members: Member[]) => void;
  isMultiple?: boolean;
  /** Active members by default. */
  filter?: MemberFilter;
}

const maxListedNameCount = 3;

export function MemberPickerField({
  value,
  onChange,
  isMultiple,
  filter,
  ...field
}: MemberPickerProps & FieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const names = value
    .slice(0, maxListedNameCount)
    .map((member) => member.displayName)
    .join(', ');
  const text =
    value.length > maxListedNameCount
      ? `${names} +${value.length - maxListedNameCount}`
      : names;
  return (
    <>
      <PickerField
        {...field}
        icon={isMultiple ? 'users' : 'user'}
        text={text}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MemberPickerSheet
          {...{ value, onChange, isMultiple, filter }}
          title={field.label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function MemberPickerSheet({
  title,
  value,
  onChange,
  onClose,
  isMultiple,
  filter = { active: true },
}: MemberPickerProps & { title: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const getMemberSummary = useMemberSummary();
  const search = useSearch();
  const members = useMemberList({
    ...filter,
    search: search.term,
  });
  const isSelected = (member: Member): boolean =>
    value.some(({ id }) => id === member.id);

  function selectMember(member: Member): void {
    if (isMultiple) {
      onChange(
        isSelected(member)
          ? value.filter(({ id }) => id !== member.id)
          : [...value, member],
      );
    } else {
      onChange([member]);
      onClose();
    }
  }

  return (
    <SearchSheet
      searchField={search.field}
      title={title}
      onClose={onClose}
      footer={
        isMultiple && <Button label={t('common.done')} onPress={onClose} />
      }
    >
      <QueryList
        query={members}
        items={members.data}
        getKey={(member) => member.id}
        gap={0}
        empty={useNoResultsState()}
        renderItem={(member) => (
          <ListRow
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            subtitle={getMemberSummary(member)}
            selection={{
              role: isMultiple ? 'checkbox' : 'radio',
              isSelected: isSelected(member),
            }}
            onPress={() => selectMember(member)}
          />
        )}
      />
    </SearchSheet>
  );
}
