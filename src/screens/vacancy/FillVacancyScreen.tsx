import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryContent, Screen, TopTabs } from '@/components/common';
import { CandidateList } from '@/components/vacancy/CandidateList';
import { VacancyOutcome } from '@/components/vacancy/VacancyOutcome';
import { useShift } from '@/hooks/resources/useShifts';
import type { ScreenProps } from '@/navigation/types';

export function FillVacancyScreen({
  route,
  navigation,
}: ScreenProps<'FillVacancy'>): ReactNode {
  const { t } = useTranslation();
  const { shiftId } = route.params;
  // Merged params can hold the parts of another shift.
  const partIds = route.params.partIds?.includes(shiftId)
    ? route.params.partIds
    : [];
  const query = useShift(shiftId);
  const openShift = query.data?.allowedActions.includes('assign')
    ? query.data
    : undefined;
  const nextPartId = partIds[partIds.indexOf(shiftId) + 1];
  const showPart = (partId: string): void =>
    navigation.setParams({ shiftId: partId });

  const continueButton = nextPartId ? (
    <Button
      label={t('vacancy.nextPart')}
      onPress={() => showPart(nextPartId)}
    />
  ) : (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  );

  return (
    <Screen
      title={t('vacancy.title')}
      footer={query.data && !openShift && continueButton}
    >
      {partIds.length > 1 && (
        <TopTabs
          tabs={partIds.map((value, index) => ({
            value,
            label: t('vacancy.split.part', { number: index + 1 }),
          }))}
          value={shiftId}
          onChange={showPart}
        />
      )}
      {openShift ? (
        <CandidateList key={shiftId} shift={openShift} />
      ) : (
        <QueryContent query={query}>
          {(shift) => <VacancyOutcome shift={shift} />}
        </QueryContent>
      )}
    </Screen>
  );
}
