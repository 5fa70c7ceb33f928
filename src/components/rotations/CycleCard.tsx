import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, ListRow } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { RotationCycle } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';
import { getCycleDays } from './cycleEdits';
import { PatternStrip } from './PatternStrip';

interface CycleCardProps extends PropsWithChildren {
  name: string;
  cycle: RotationCycle;
  hoursPerWeek: number;
  onPress: () => void;
}

/** A rotation or a preset in a list. Its children are lines of metadata. */
export function CycleCard({
  name,
  cycle,
  hoursPerWeek,
  onPress,
  children,
}: CycleCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <ListRow
        isCompact
        title={name}
        subtitle={joinDetails(
          t('rotations.crewCount', { count: cycle.crews.length }),
          t('rotations.cycleDays', { count: getCycleDays(cycle) }),
        )}
        detail={<WeeklyHoursBadge hoursPerWeek={hoursPerWeek} />}
      />
      <PatternStrip cycle={cycle} />
      <Column gap={6}>{children}</Column>
    </Card>
  );
}

export function WeeklyHoursBadge({
  hoursPerWeek,
}: {
  hoursPerWeek: number;
}): ReactNode {
  const { t } = useTranslation();
  const hours = useFormatter().formatNumber(hoursPerWeek);
  return <Badge tone="blue" label={t('rotations.hoursPerWeek', { hours })} />;
}
