import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BidControls } from '@/components/bids/BidControls';
import {
  Card,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  QueryContent,
  Screen,
} from '@/components/common';
import { ColleagueList } from '@/components/shifts/ColleagueList';
import {
  ApproverActions,
  AssigneeActions,
} from '@/components/shifts/ShiftActions';
import { ShiftOverviewCard } from '@/components/shifts/ShiftOverviewCard';
import { MandatoryNotice } from '@/components/vacancy/MandatoryNotice';
import { useShiftWithFallback } from '@/hooks/resources/useShifts';
import { useProblemText } from '@/hooks/useProblemText';
import type { ScreenProps } from '@/navigation/types';

export function ShiftDetailScreen({
  navigation,
  route,
}: ScreenProps<'ShiftDetail'>): ReactNode {
  const { t } = useTranslation();
  const { describeBlockedReason } = useProblemText();
  const query = useShiftWithFallback(route.params.shiftId);
  const pendingSwap = query.data?.pendingSwap;

  return (
    <Screen title={t('schedule.detail.title')}>
      <QueryContent
        // A tapped reminder changes the params, and an open sheet must not move to that shift.
        key={route.params.shiftId}
        query={query}
        skeleton={{ blockHeights: [240], rowCount: 3 }}
      >
        {(shift) => (
          <>
            <ShiftOverviewCard shift={shift} />
            <MandatoryNotice shift={shift} />
            {shift.status === 'draft' && shift.blockedReason && (
              <Notice
                tone="red"
                text={describeBlockedReason(shift.blockedReason)}
              />
            )}
            {shift.status === 'open' && (
              <Card accent="violet">
                <BidControls shift={shift} />
              </Card>
            )}
            {pendingSwap && (
              <ListGroup>
                <ListRow
                  leading={<IconTile icon="repeat" tone="amber" />}
                  title={t(`schedule.detail.pending.${pendingSwap.type}`)}
                  subtitle={t(
                    pendingSwap.status === 'pending_approval'
                      ? 'schedule.detail.awaitingApproval'
                      : 'schedule.detail.awaitingReply',
                  )}
                  onPress={() =>
                    navigation.navigate('RequestDetail', {
                      kind: 'swap',
                      id: pendingSwap.id,
                    })
                  }
                />
              </ListGroup>
            )}
            <AssigneeActions shift={shift} />
            <ApproverActions shift={shift} />
            <ColleagueList shift={shift} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
