import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile, ListGroup, ListRow } from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useUnitPositionText } from '@/hooks/useRecordName';
import { getDate } from '@/utils/dates';
import { findPayPeriod } from '@/utils/payPeriod';
import { joinDetails } from '@/utils/text';
import type { ClockState } from './clockState';

/** The current or next shift, and the timecard. */
export function ClockLinks({ state }: { state: ClockState }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const formatUnitPosition = useUnitPositionText();
  const now = useNow();
  const organization = useOrganization();
  const shifts = state.block?.shifts ?? [];
  const shift =
    shifts.find(({ end }) => Date.parse(end) > now) ?? shifts.at(-1);
  // A pair counts toward the period of its "in", also after that period has ended.
  const period = findPayPeriod(
    organization,
    getDate(state.isClockedIn ? state.inTime : now, organization.timeZone),
  );

  return (
    <ListGroup>
      {shift && (
        <ListRow
          leading={<IconTile icon="map-pin" />}
          title={formatUnitPosition(shift)}
          subtitle={joinDetails(
            formatter.formatDateOf(shift.start),
            formatter.formatTimeRange(shift.start, shift.end),
          )}
          onPress={() =>
            navigation.navigate('ShiftDetail', { shiftId: shift.id })
          }
        />
      )}
      <ListRow
        leading={<IconTile icon="file-text" tone="green" />}
        title={t('clock.timecard.title')}
        subtitle={formatter.formatDateRange(period)}
        detail={
          state.isClockedIn &&
          state.isMissingOut && (
            <Badge tone="amber" label={t('clock.oneToFix')} />
          )
        }
        onPress={() =>
          navigation.navigate('Timecard', { period: period.startDate })
        }
      />
    </ListGroup>
  );
}
