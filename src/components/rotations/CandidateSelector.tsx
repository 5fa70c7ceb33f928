import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  ChipRow,
  Column,
  Divider,
  FilterChip,
  IconTile,
  ListRow,
  QueryList,
  type QueryState,
  SearchField,
} from '@/components/common';
import { useMemberSummary } from '@/components/members/useMemberSummary';
import { useOrganization } from '@/contexts/MemberContext';
import type { CrewCandidate } from '@/services/api/schema';
import { matchesSearch } from '@/utils/text';

interface CandidateSelectorProps {
  query: QueryState<CrewCandidate[]>;
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
  header: ReactNode;
}

function holdsPosition({ positionIds }: CrewCandidate): boolean {
  return positionIds.length > 0;
}

export function CandidateSelector({
  query,
  selectedIds,
  onChange,
  header,
}: CandidateSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { units, positions } = useOrganization();
  const getMemberSummary = useMemberSummary();
  const [search, setSearch] = useState('');
  const [unitId, setUnitId] = useState<string | null>(null);
  const [positionId, setPositionId] = useState<string | null>(null);

  const matches = (query.data ?? []).filter(
    ({ displayName, unitIds, positionIds }) =>
      (!unitId || unitIds.includes(unitId)) &&
      (!positionId || positionIds.includes(positionId)) &&
      matchesSearch(displayName, search),
  );
  const selectableMatches = matches.filter(holdsPosition);
  const areSelected = (candidates: CrewCandidate[]): boolean =>
    candidates.every(({ id }) => selectedIds.has(id));

  function toggleCandidates(candidates: CrewCandidate[]): void {
    const nextIds = new Set(selectedIds);
    const isDeselecting = areSelected(candidates);
    for (const { id } of candidates) {
      if (isDeselecting) nextIds.delete(id);
      else nextIds.add(id);
    }
    onChange(nextIds);
  }

  return (
    <QueryList
      query={query}
      items={matches}
      getKey={({ id }) => id}
      gap={0}
      empty={
        query.data?.length
          ? {
              icon: 'search',
              tone: 'gray',
              title: t('common.noResults'),
              message: t('rotations.add.noMatches'),
            }
          : {
              icon: 'user-check',
              title: t('rotations.add.emptyTitle'),
              message: t('rotations.add.emptyMessage'),
            }
      }
      header={
        <>
          {header}
          <SearchField
            label={t('common.search')}
            value={search}
            onChange={setSearch}
          />
          <Column gap={0}>
            <ChipRow>
              <FilterChip
                label={t('common.fields.unit')}
                allLabel={t('common.fields.allUnits')}
                records={units}
                value={unitId}
                onChange={setUnitId}
              />
              <FilterChip
                label={t('common.fields.position')}
                allLabel={t('common.fields.allPositions')}
                records={positions}
                value={positionId}
                onChange={setPositionId}
              />
            </ChipRow>
            {selectableMatches.length > 0 && (
              <>
                <ListRow
                  leading={<IconTile icon="users" />}
                  title={t('rotations.add.selectAll')}
                  subtitle={t('rotations.add.available', {
                    count: selectableMatches.length,
                  })}
                  selection={{
                    role: 'checkbox',
                    isSelected: areSelected(selectableMatches),
                  }}
                  onPress={() => toggleCandidates(selectableMatches)}
                />
                <Divider />
              </>
            )}
          </Column>
        </>
      }
      renderItem={(candidate) => (
        <ListRow
          leading={<Avatar name={candidate.displayName} />}
          title={candidate.displayName}
          subtitle={
            holdsPosition(candidate)
              ? getMemberSummary(candidate)
              : t('rotations.add.noPosition')
          }
          isDisabled={!holdsPosition(candidate)}
          selection={{
            role: 'checkbox',
            isSelected: selectedIds.has(candidate.id),
          }}
          onPress={() => toggleCandidates([candidate])}
        />
      )}
    />
  );
}
