import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DateField,
  DiscardGuard,
  runAfterSheetDismissal,
  Screen,
} from '@/components/common';
import { CandidateSelector } from '@/components/rotations/CandidateSelector';
import { CrewAssignmentSheet } from '@/components/rotations/CrewAssignmentSheet';
import {
  useAddCrewMembers,
  useCrewCandidates,
} from '@/hooks/resources/useCrewMemberships';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';

export function AddCrewMembersScreen({
  navigation,
  route,
}: ScreenProps<'AddCrewMembers'>): ReactNode {
  const { t } = useTranslation();
  const { rotation, crewId } = route.params;
  const { crews } = rotation.cycle;
  const [startDate, setStartDate] = useState(useToday());
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const [isAssigning, setIsAssigning] = useState(false);
  const candidates = useCrewCandidates(startDate);
  const addMembers = useAddCrewMembers(rotation.id);
  // A selected member can stop being a candidate when the start date changes.
  const memberIds = (candidates.data ?? [])
    .map(({ id }) => id)
    .filter((id) => selectedIds.has(id));

  // An effect, so that DiscardGuard has seen the success before the screen is removed.
  useEffect(() => {
    if (addMembers.isSuccess) return runAfterSheetDismissal(navigation.goBack);
  }, [addMembers.isSuccess, navigation]);

  return (
    <Screen
      kind="modal"
      title={t('rotations.add.title')}
      subtitle={rotation.name}
      footer={
        <Button
          label={
            memberIds.length > 0
              ? t('rotations.add.continue', { count: memberIds.length })
              : t('rotations.add.selectFirst')
          }
          isDisabled={memberIds.length === 0}
          onPress={() => setIsAssigning(true)}
        />
      }
    >
      <CandidateSelector
        query={candidates}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        header={
          <DateField
            label={t('rotations.add.startDate')}
            value={startDate}
            onChange={setStartDate}
          />
        }
      />
      {isAssigning && !addMembers.isSuccess && (
        <CrewAssignmentSheet
          crews={crews}
          input={{
            memberIds,
            startDate,
            crewIds: crewId ? [crewId] : crews.map(({ id }) => id),
          }}
          mutation={addMembers}
          onClose={() => setIsAssigning(false)}
        />
      )}
      <DiscardGuard
        hasUnsavedChanges={memberIds.length > 0 && !addMembers.isSuccess}
      />
    </Screen>
  );
}
