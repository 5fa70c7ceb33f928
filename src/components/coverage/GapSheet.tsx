import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ErrorNotice,
  MetaRow,
  Notice,
  Sheet,
} from '@/components/common';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import { usePostCoverageGap } from '@/hooks/resources/useCoverage';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecordName } from '@/hooks/useRecordName';
import type { CoverageGap, UnitCoverage } from '@/services/api/schema';
import { capitalize } from '@/utils/text';

export function GapSheet({
  coverage,
  onClose,
}: {
  coverage: UnitCoverage;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const getRecordName = useRecordName();

  function openVacancy(shiftId: string): void {
    onClose();
    navigation.navigate('FillVacancy', { shiftId });
  }

  return (
    <Sheet title={getRecordName(coverage.unitId)} onClose={onClose}>
      <AppText color="secondaryText">
        {capitalize(formatter.formatDate(coverage.date, 'full'))}
      </AppText>
      {coverage.gaps.length === 0 && (
        <Notice
          tone="green"
          text={t('coverage.fullyStaffed', { count: coverage.requiredCount })}
        />
      )}
      {coverage.gaps.map((gap) => (
        <GapCard
          key={gap.positionId + gap.start}
          unitId={coverage.unitId}
          gap={gap}
          onFill={openVacancy}
        />
      ))}
    </Sheet>
  );
}

function GapCard({
  unitId,
  gap,
  onFill,
}: {
  unitId: string;
  gap: CoverageGap;
  onFill: (shiftId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const postGap = usePostCoverageGap();
  const { positionId, start, end, missingCount, openShiftIds } = gap;
  const [openShiftId] = openShiftIds;
  const vacancy = { unitId, positionId, start, end };
  const hasEnded = Date.parse(end) <= useNow();

  return (
    <ShiftCard
      shift={vacancy}
      accent="red"
      badge={{
        tone: 'red',
        label: t('coverage.missing', { count: missingCount }),
      }}
    >
      {hasEnded ? (
        <MetaRow icon="clock" text={t('coverage.gapEnded')} />
      ) : (
        <>
          {openShiftId && (
            <MetaRow
              icon="plus-square"
              text={t('coverage.posted', { count: openShiftIds.length })}
            />
          )}
          <ErrorNotice error={postGap.error} />
          {openShiftIds.length < missingCount && (
            <Button
              label={t('coverage.post')}
              isLoading={postGap.isPending}
              onPress={() => postGap.mutate(vacancy)}
            />
          )}
          {openShiftId && (
            <Button
              variant="secondary"
              icon="user-plus"
              label={t('coverage.fill')}
              onPress={() => onFill(openShiftId)}
            />
          )}
        </>
      )}
    </ShiftCard>
  );
}
