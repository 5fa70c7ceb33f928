import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Column,
  Icon,
  Inset,
  Row,
  Touchable,
} from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import { useUnitPositionText } from '@/hooks/useRecordName';
import type { ShiftSummary } from '@/services/api/schema';
import { minTargetSize } from '@/theme';
import { capitalize, joinDetails } from '@/utils/text';

interface AffectedShiftsProps {
  title: string;
  shifts: ShiftSummary[];
  /** Makes each shift a link. */
  onShiftPress?: (shiftId: string) => void;
}

const maxListedShiftCount = 6;

/** The shifts, or parts of shifts, that time off opens. */
export function AffectedShifts({
  title,
  shifts,
  onShiftPress,
}: AffectedShiftsProps): ReactNode {
  const { t } = useTranslation();
  if (shifts.length === 0) return null;
  const unlistedCount = shifts.length - maxListedShiftCount;

  return (
    <Inset>
      <Column gap={8}>
        <AppText variant="caption" color="gray">
          {title}
        </AppText>
        {shifts.slice(0, maxListedShiftCount).map((shift) =>
          onShiftPress ? (
            <Touchable key={shift.start} onPress={() => onShiftPress(shift.id)}>
              <Row style={{ minHeight: minTargetSize }}>
                <ShiftLines shift={shift} />
                <Icon name="chevron-right" color="gray" />
              </Row>
            </Touchable>
          ) : (
            <Row key={shift.start}>
              <ShiftLines shift={shift} />
            </Row>
          ),
        )}
        {unlistedCount > 0 && (
          <AppText variant="small" color="gray">
            {t('timeOff.card.moreShifts', { count: unlistedCount })}
          </AppText>
        )}
      </Column>
    </Inset>
  );
}

function ShiftLines({ shift }: { shift: ShiftSummary }): ReactNode {
  const formatter = useFormatter();
  const formatUnitPosition = useUnitPositionText();
  return (
    <Column gap={0} isFlexible>
      <AppText variant="label">
        {joinDetails(
          capitalize(formatter.formatDateOf(shift.start)),
          formatter.formatTimeRange(shift.start, shift.end),
        )}
      </AppText>
      <AppText variant="small" color="gray">
        {formatUnitPosition(shift)}
      </AppText>
    </Column>
  );
}
