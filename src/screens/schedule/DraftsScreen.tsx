import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  Chip,
  IconButton,
  Notice,
  QueryList,
  Row,
  Screen,
  SectionHeader,
  TimeZoneNote,
} from '@/components/common';
import { DraftActionSheet } from '@/components/shifts/DraftActionSheet';
import { DraftCard } from '@/components/shifts/DraftCard';
import { useOrganization } from '@/contexts/MemberContext';
import { type DraftAction, useDrafts } from '@/hooks/resources/useDrafts';
import { useWeekTitle } from '@/hooks/useWeekTitle';
import type { ScreenProps } from '@/navigation/types';
import type { Shift } from '@/services/api/schema';
import { getDate } from '@/utils/dates';
import { groupByWeek, type Week } from '@/utils/scheduleEntries';

export function DraftsScreen({ navigation }: ScreenProps<'Drafts'>): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useOrganization();
  const getWeekTitle = useWeekTitle();
  const query = useDrafts();
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const [actionToConfirm, setActionToConfirm] = useState<DraftAction | null>(
    null,
  );

  const drafts = query.data?.items ?? [];
  const weeks = useMemo(
    () =>
      groupByWeek(query.data?.items ?? [], (draft) =>
        getDate(draft.start, timeZone),
      ),
    [query.data, timeZone],
  );
  const isSelected = (draft: Shift): boolean => selectedIds.has(draft.id);
  const selectedDrafts = drafts.filter(isSelected);
  const hasSelection = selectedDrafts.length > 0;
  const copyWeek = {
    icon: 'copy',
    label: t('schedule.copyWeek.title'),
    onPress: () => navigation.navigate('CopyWeek'),
  } as const;

  function toggleSelection(group: Shift[]): void {
    const nextIds = new Set(selectedIds);
    const isGroupSelected = group.every(isSelected);
    for (const { id } of group) {
      if (isGroupSelected) nextIds.delete(id);
      else nextIds.add(id);
    }
    setSelectedIds(nextIds);
  }

  const renderGroupChip = (label: string, group: Shift[]): ReactNode => (
    <Chip
      role="checkbox"
      label={label}
      isSelected={group.every(isSelected)}
      onPress={() => toggleSelection(group)}
    />
  );

  const renderRow = (row: Shift | Week<Shift>): ReactNode =>
    'items' in row ? (
      <SectionHeader
        title={getWeekTitle(row)}
        trailing={
          weeks.length > 1 &&
          renderGroupChip(t('schedule.drafts.selectWeek'), row.items)
        }
      />
    ) : (
      <DraftCard
        draft={row}
        isSelected={isSelected(row)}
        onToggle={() => toggleSelection([row])}
      />
    );

  const footer = drafts.length > 0 && (
    <>
      <Row justify="space-between">
        <AppText variant="label" aria-live="polite">
          {t('schedule.drafts.selection', {
            selectedCount: selectedDrafts.length,
            totalCount: drafts.length,
          })}
        </AppText>
        {renderGroupChip(t('schedule.drafts.selectAll'), drafts)}
      </Row>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('schedule.drafts.discard.label')}
          isDisabled={!hasSelection}
          onPress={() => setActionToConfirm('discard')}
        />
        <Button
          label={t('schedule.drafts.publish.label')}
          isDisabled={!hasSelection}
          onPress={() => setActionToConfirm('publish')}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={t('schedule.drafts.title')}
      subtitle={t('schedule.drafts.subtitle')}
      actions={<IconButton {...copyWeek} />}
      footer={footer}
    >
      <QueryList
        query={query}
        items={weeks.flatMap((week) => [week, ...week.items])}
        getKey={(row) => ('items' in row ? row.startDate : row.id)}
        getItemType={(row) => ('items' in row ? 'week' : 'draft')}
        renderItem={renderRow}
        header={
          query.data?.nextCursor && (
            <Notice text={t('schedule.drafts.truncated')} />
          )
        }
        footer={drafts.length > 0 && <TimeZoneNote />}
        empty={{
          icon: 'edit-3',
          title: t('schedule.drafts.empty'),
          message: t('schedule.drafts.emptyHint'),
          action: copyWeek,
        }}
      />
      {actionToConfirm && (
        <DraftActionSheet
          action={actionToConfirm}
          drafts={selectedDrafts}
          onClose={() => setActionToConfirm(null)}
        />
      )}
    </Screen>
  );
}
