import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateBlock,
  ListGroup,
  ListRow,
  SectionHeader,
} from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { SwappedShift } from '@/services/api/schema';
import { countMinutesBetween, getDate } from '@/utils/dates';

export function SwappedShiftList({
  shifts,
}: {
  shifts: SwappedShift[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  if (shifts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('payroll.swaps.title')} />
      <ListGroup>
        {shifts.map(({ shiftId, start, end, assignee, creditedMember }) => (
          <ListRow
            key={shiftId}
            leading={
              <DateBlock date={getDate(start, formatter.options.timeZone)} />
            }
            title={t('payroll.swaps.credited', {
              name: creditedMember.displayName,
            })}
            subtitle={t('payroll.swaps.assignee', {
              name: assignee.displayName,
              duration: formatter.formatDuration(
                countMinutesBetween(start, end),
              ),
            })}
            onPress={() => navigation.navigate('ShiftDetail', { shiftId })}
          />
        ))}
      </ListGroup>
    </>
  );
}
