import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/common';
import type { Crew } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';

/** The selection starts on the first crew, and returns to it when the selected one is removed. */
export function useCrewSelection(
  crews: Crew[],
): [Crew | undefined, (crewId: string) => void] {
  const [crewId, setCrewId] = useState<string>();
  return [crews.find(({ id }) => id === crewId) ?? crews[0], setCrewId];
}

interface CrewChipsProps {
  crews: Crew[];
  selectedId: string;
  onSelect: (crewId: string) => void;
  memberCountsByCrew?: Record<string, number>;
}

export function CrewChips({
  crews,
  selectedId,
  onSelect,
  memberCountsByCrew,
}: CrewChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {crews.map(({ id, name }) => (
        <Chip
          key={id}
          label={joinDetails(
            t('rotations.crewName', { name }),
            memberCountsByCrew && String(memberCountsByCrew[id] ?? 0),
          )}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}
