import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RankCriterionRow } from '@/components/bids/RankCriterionRow';
import {
  type EmptyStateProps,
  QueryList,
  SearchField,
  SegmentedControl,
  TimeZoneNote,
  useNoResultsState,
} from '@/components/common';
import { useVacancyCandidates } from '@/hooks/resources/useVacancy';
import { useSearch } from '@/hooks/useSearch';
import type { Shift, VacancyAssignmentKind } from '@/services/api/schema';
import { AssignmentSheet } from './AssignmentSheet';
import { CandidateCard } from './CandidateCard';
import { VacancySummary } from './VacancySummary';

const kinds: VacancyAssignmentKind[] = ['volunteer', 'mandatory'];

/** The members who can work an open shift, ranked as volunteers or for mandatory assignment. */
export function CandidateList({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<VacancyAssignmentKind>('volunteer');
  const [selectedMemberId, setSelectedMemberId] = useState<string>();
  const search = useSearch();
  const query = useVacancyCandidates(shift.id, kind, search.term);
  const selectedCandidate = query.data?.find(
    ({ memberId }) => memberId === selectedMemberId,
  );
  const isEmpty = !search.term && query.data?.length === 0;
  const noResultsState = useNoResultsState();
  const noCandidatesState: EmptyStateProps = {
    icon: 'users',
    tone: 'amber',
    title: t('vacancy.emptyTitle'),
    message: t('vacancy.emptyMessage'),
  };

  const header = (
    <>
      <TimeZoneNote />
      <VacancySummary shift={shift} />
      <SegmentedControl
        options={kinds.map((value) => ({
          value,
          label: t(`vacancy.kinds.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      {!isEmpty && (
        <SearchField label={t('vacancy.search')} {...search.field} />
      )}
      <RankCriterionRow
        criterion={kind === 'mandatory' ? 'longest_since_mandatory' : undefined}
      />
    </>
  );

  return (
    <>
      <QueryList
        query={query}
        items={query.data}
        getKey={(candidate) => candidate.memberId}
        renderItem={(candidate) => (
          <CandidateCard
            candidate={candidate}
            kind={kind}
            onAssign={() => setSelectedMemberId(candidate.memberId)}
          />
        )}
        header={header}
        empty={isEmpty ? noCandidatesState : noResultsState}
      />
      {selectedCandidate && (
        <AssignmentSheet
          shift={shift}
          candidate={selectedCandidate}
          kind={kind}
          onClose={() => setSelectedMemberId(undefined)}
        />
      )}
    </>
  );
}
