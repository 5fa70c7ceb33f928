import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Avatar, ListRow } from '@/components/common';
import { useCurrentMember } from '@/contexts/MemberContext';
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
  const formatter = useFormatter();
  const getRecordName = useRecordName();
  const isOwn = useCurrentMember().id === shift.assigneeId;
  const name = shift.assigneeName ?? '';
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isOwn ? t('common.you') : name}
      subtitle={getRecordName(shift.positionId)}
      detail={
        showsTimes && (
          <AppText variant="small" color="secondaryText">
            {formatter.formatTimeRange(shift.start, shift.end)}
          </AppText>
        )
      }
      trailing={null}
      onPress={onPress}
    />
  );
}
