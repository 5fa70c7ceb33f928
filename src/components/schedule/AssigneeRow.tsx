import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Avatar, ListRow } from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';
import { useEffectiveWidth } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecordName } from '@/hooks/useRecordName';
import type { ShiftSummary } from '@/services/api/schema';

interface AssigneeRowProps {
  shift: ShiftSummary;
  showsTimes?: boolean;
  onPress: () => void;
}

/** A published shift, led by who works it. */
export function AssigneeRow({
  shift,
  showsTimes = true,
  onPress,
}: AssigneeRowProps): ReactNode {
  const { t } = useTranslation();
  const getRecordName = useRecordName();
  const isOwn = useCurrentMember().id === shift.assigneeId;
  const name = shift.assigneeName ?? '';
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isOwn ? t('common.you') : name}
      subtitle={getRecordName(shift.positionId)}
      trailing={showsTimes && <ShiftTimes shift={shift} />}
      onPress={onPress}
    />
  );
}

/** One line where it leaves room for a name, and otherwise the start above the end. */
function ShiftTimes({
  shift: { start, end },
}: {
  shift: ShiftSummary;
}): ReactNode {
  const formatter = useFormatter();
  const effectiveWidth = useEffectiveWidth();
  const fitsOneLine =
    effectiveWidth >= (formatter.options.uses24HourClock ? 375 : 430);
  return (
    <AppText variant="small" color="secondaryText" maxFontSizeMultiplier={1.3}>
      {fitsOneLine
        ? formatter.formatTimeRange(start, end)
        : `${formatter.formatTime(start)} –\n${formatter.formatTimeAfter(end, start)}`}
    </AppText>
  );
}
