import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Column,
  IconButton,
  PeriodStepper,
  QueryList,
  Row,
  Screen,
} from '@/components/common';
import {
  CoverageDates,
  CoverageRow,
  coverageTones,
} from '@/components/coverage/CoverageRow';
import { GapSheet } from '@/components/coverage/GapSheet';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useCoverage } from '@/hooks/resources/useCoverage';
import { useFormatter } from '@/hooks/useFormatter';
import { useManagedUnits } from '@/hooks/useManagedUnits';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { addDays, type CalendarDate, listDates } from '@/utils/dates';

export function CoverageScreen({
  navigation,
  route,
}: ScreenProps<'Coverage'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isAdmin = useCurrentMember().role === 'admin';
  const [startDate, setStartDate] = useState(route.params?.date ?? today);
  const [selectedCell, setSelectedCell] = useState<{
    unitId: string;
    date: CalendarDate;
  } | null>(null);
  const week = { startDate, endDate: addDays(startDate, 6) };
  const dates = listDates(week);
  const query = useCoverage(week);
  const coverages = query.data ?? [];
  const units = useManagedUnits().filter((unit) =>
    coverages.some((coverage) => coverage.unitId === unit.id),
  );
  const selectedCoverage = coverages.find(
    ({ unitId, date }) =>
      unitId === selectedCell?.unitId && date === selectedCell.date,
  );
  const openRequirements = (): void =>
    navigation.navigate('StaffingRequirements');

  const legend = (
    <Row isWrapping gap={8} justify="center">
      <Badge
        tone={coverageTones.staffed}
        icon="check"
        label={t('coverage.states.staffed')}
      />
      <Badge
        tone={coverageTones.posted}
        icon="plus-square"
        label={t('coverage.states.posted')}
      />
      <Badge
        tone={coverageTones.short}
        icon="alert-triangle"
        label={t('coverage.states.short')}
      />
    </Row>
  );

  return (
    <Screen
      title={t('coverage.title')}
      actions={
        isAdmin && (
          <IconButton
            icon="sliders"
            label={t('coverage.requirements.title')}
            onPress={openRequirements}
          />
        )
      }
    >
      <Column style={styles.header}>
        <PeriodStepper
          title={formatter.formatDateRange(week)}
          onStep={(direction) =>
            setStartDate(addDays(startDate, direction * 7))
          }
        />
        <CoverageDates dates={dates} />
      </Column>
      <QueryList
        query={query}
        items={units}
        getKey={(unit) => unit.id}
        renderItem={(unit) => (
          <CoverageRow
            unit={unit}
            dates={dates}
            coverages={coverages}
            onDatePress={(date) => setSelectedCell({ unitId: unit.id, date })}
          />
        )}
        footer={units.length > 0 && legend}
        empty={{
          icon: 'grid',
          title: t('coverage.requirements.emptyTitle'),
          message: t(
            isAdmin
              ? 'coverage.requirements.emptyMessage'
              : 'coverage.emptyForSupervisor',
          ),
          action: isAdmin
            ? { label: t('coverage.setMinimums'), onPress: openRequirements }
            : undefined,
        }}
      />
      {selectedCoverage && (
        <GapSheet
          coverage={selectedCoverage}
          onClose={() => setSelectedCell(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: 4 },
});
