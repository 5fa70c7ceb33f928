import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Column,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  QueryList,
  Screen,
  SearchField,
  useNoResultsState,
} from '@/components/common';
import { MemberFilters } from '@/components/members/MemberFilters';
import { RoleBadge } from '@/components/members/RoleBadge';
import { useMemberSummary } from '@/components/members/useMemberSummary';
import { useCurrentMember } from '@/contexts/MemberContext';
import {
  type MemberFilter,
  useMemberList,
} from '@/hooks/resources/useMemberList';
import { useSearch } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

export function MembersScreen({
  navigation,
}: ScreenProps<'Members'>): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useCurrentMember().role === 'admin';
  const getMemberSummary = useMemberSummary();
  const noResultsState = useNoResultsState();
  const search = useSearch();
  const [filter, setFilter] = useState<MemberFilter>({ active: true });
  const members = useMemberList({ ...filter, search: search.term });

  const isFiltered =
    !filter.active ||
    [search.term, filter.unitId, filter.positionId, filter.role].some(Boolean);
  const isOnlyMember =
    !isFiltered && !members.isPlaceholderData && members.data?.length === 1;
  const importAction = {
    icon: 'upload',
    label: t('members.import'),
    onPress: () => navigation.navigate('Import', { kind: 'members' }),
  } as const;

  return (
    <Screen
      title={t('members.title')}
      actions={isAdmin && <IconButton {...importAction} />}
      footer={
        isAdmin && (
          <Button
            icon="user-plus"
            label={t('members.add')}
            onPress={() => navigation.navigate('MemberForm')}
          />
        )
      }
    >
      <Column style={styles.controls}>
        <SearchField label={t('members.search')} {...search.field} />
        <MemberFilters filter={filter} onChange={setFilter} />
      </Column>
      <QueryList
        query={members}
        items={members.data}
        getKey={(member) => member.id}
        gap={8}
        skeleton={{ rowCount: 7 }}
        empty={{ ...noResultsState, message: t('members.noResultsHint') }}
        footer={
          isOnlyMember && (
            <EmptyState
              icon="users"
              title={t('members.empty.title')}
              message={t('members.empty.message')}
              action={{ ...importAction, variant: 'secondary' }}
            />
          )
        }
        renderItem={(member) => (
          <ListGroup>
            <ListRow
              leading={<Avatar name={member.displayName} />}
              title={member.displayName}
              subtitle={getMemberSummary(member)}
              detail={<RoleBadge member={member} />}
              trailing={null}
              onPress={() =>
                navigation.navigate('MemberDetail', { memberId: member.id })
              }
            />
          </ListGroup>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingBottom: 8 },
});
