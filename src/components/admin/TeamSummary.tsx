import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  StatCards,
} from '@/components/common';
import { GapSheet } from '@/components/coverage/GapSheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useManagedUnits } from '@/hooks/useManagedUnits';
import { useNow, useToday } from '@/hooks/useNow';
import { useRecordName } from '@/hooks/useRecordName';
import type { UnitCoverage } from '@/services/api/schema';

interface TeamSummaryProps {
  /** Each is undefined until it has loaded. */
  onDutyCount: number | undefined;
  toApproveCount: number | undefined;
  coverages: UnitCoverage[] | undefined;
}

export function TeamSummary({
  onDutyCount,
  toApproveCount,
  coverages,
}: TeamSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const getRecordName = useRecordName();
  const now = useNow();
  const today = useToday();
  const [selectedCell, setSelectedCell] =
    useState<Pick<UnitCoverage, 'unitId' | 'date'>>();
  const unitIds = new Set(useManagedUnits().map((unit) => unit.id));
  const gaps = coverages
    ?.flatMap((coverage) =>
      coverage.gaps.map((gap) => ({
        ...gap,
        unitId: coverage.unitId,
        date: coverage.date,
      })),
    )
    .filter((gap) => unitIds.has(gap.unitId) && Date.parse(gap.end) > now)
    .sort(
      (first, second) => Date.parse(first.start) - Date.parse(second.start),
    );
  const nextGap = gaps?.[0];
  const selectedCoverage = coverages?.find(
    ({ unitId, date }) =>
      unitId === selectedCell?.unitId && date === selectedCell.date,
  );
  const formatCount = (count: number | undefined): string =>
    count === undefined ? '–' : formatter.formatNumber(count);

  return (
    <>
      <StatCards
        stats={[
          {
            label: t('admin.stats.onDuty'),
            value: formatCount(onDutyCount),
            color: onDutyCount ? 'green' : 'text',
            onPress: () => navigation.navigate('OnDuty'),
          },
          {
            label: t('admin.stats.gaps'),
            value: formatCount(gaps?.length),
            color: nextGap ? 'red' : 'text',
            onPress: () =>
              navigation.navigate('Coverage', {
                date: nextGap && nextGap.date < today ? nextGap.date : today,
              }),
          },
          {
            label: t('admin.stats.toApprove'),
            value: formatCount(toApproveCount),
            color: toApproveCount ? 'amber' : 'text',
            onPress: () =>
              navigation.navigate(
                'Tabs',
                { screen: 'Requests', params: { tab: 'to_approve' } },
                { pop: true },
              ),
          },
        ]}
      />
      {nextGap && (
        <Notice
          tone="red"
          icon="alert-triangle"
          text={t('admin.nextGap', {
            unitName: getRecordName(nextGap.unitId),
            positionName: getRecordName(nextGap.positionId),
            missingCount: nextGap.missingCount,
            when: formatter.formatDateTimeRange(nextGap.start, nextGap.end),
          })}
          action={{
            label: t('admin.fillGap'),
            onPress: () => setSelectedCell(nextGap),
          }}
        />
      )}
      <ListGroup>
        <ListRow
          leading={<IconTile icon="phone-incoming" tone="amber" />}
          title={t('timeOff.sickCall.title')}
          subtitle={t('admin.sickCallHint')}
          onPress={() => navigation.navigate('SickCall')}
        />
      </ListGroup>
      {selectedCoverage && (
        <GapSheet
          coverage={selectedCoverage}
          onClose={() => setSelectedCell(undefined)}
        />
      )}
    </>
  );
}
