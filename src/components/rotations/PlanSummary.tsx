import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  DateBlock,
  ListGroup,
  ListRow,
  Notice,
  SectionHeader,
  StatCards,
} from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useProblemText } from '@/hooks/useProblemText';
import type { RotationPlan } from '@/services/api/schema';
import { getDate } from '@/utils/dates';

type ShiftCounts = Pick<
  RotationPlan,
  'createdShiftCount' | 'removedShiftCount' | 'conflictCount' | 'memberCount'
>;

const collapsedConflictCount = 5;

export function hasChanges(counts: ShiftCounts): boolean {
  return counts.createdShiftCount + counts.removedShiftCount > 0;
}

/** What a generation or a crew move would change. */
export function PlanSummary({ plan }: { plan: RotationPlan }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ShiftCountCards counts={plan} />
      {plan.removedShiftCount > 0 && plan.keptShiftCount > 0 && (
        <Notice
          text={t('rotations.plan.kept', { count: plan.keptShiftCount })}
        />
      )}
      {plan.createdShiftCount > 0 && plan.conflictCount === 0 && (
        <Notice tone="green" text={t('rotations.plan.noConflicts')} />
      )}
      {plan.conflictCount > 0 && <ConflictList plan={plan} />}
    </>
  );
}

export function ShiftCountCards({
  counts,
}: {
  counts: ShiftCounts;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <StatCards
      stats={[
        {
          label: t('rotations.plan.created'),
          value: formatter.formatNumber(counts.createdShiftCount),
          color: 'link',
        },
        counts.removedShiftCount > 0
          ? {
              label: t('rotations.plan.removed'),
              value: formatter.formatNumber(counts.removedShiftCount),
              color: 'red',
            }
          : {
              label: t('rotations.members'),
              value: formatter.formatNumber(counts.memberCount),
            },
        {
          label: t('rotations.plan.conflicts'),
          value: formatter.formatNumber(counts.conflictCount),
          color: counts.conflictCount > 0 ? 'amber' : 'text',
        },
      ]}
    />
  );
}

function ConflictList({
  plan: { conflicts, conflictCount },
}: {
  plan: RotationPlan;
}): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormatter().options;
  const { describeConflict } = useProblemText();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleConflicts = isExpanded
    ? conflicts
    : conflicts.slice(0, collapsedConflictCount);
  return (
    <>
      <SectionHeader title={t('rotations.plan.conflicts')} />
      <Notice
        tone="amber"
        text={t('rotations.plan.conflictsOpen', { count: conflictCount })}
      />
      <ListGroup>
        {visibleConflicts.map(({ start, conflict }) => (
          <ListRow
            key={conflict.memberId + start}
            leading={<DateBlock date={getDate(start, timeZone)} />}
            title={t(`rotations.plan.causes.${conflict.code}`)}
            subtitle={describeConflict(conflict)}
          />
        ))}
      </ListGroup>
      {visibleConflicts.length < conflicts.length && (
        <Button
          variant="link"
          label={t('rotations.plan.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && conflicts.length < conflictCount && (
        <AppText variant="small" color="secondaryText" align="center">
          {t('rotations.plan.truncated', {
            listedCount: conflicts.length,
            conflictCount,
          })}
        </AppText>
      )}
    </>
  );
}
