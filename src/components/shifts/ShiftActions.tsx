import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type IconAppearance,
  IconTile,
  ListGroup,
  ListRow,
  SectionHeader,
} from '@/components/common';
import { ReminderRow } from '@/components/settings/ReminderRow';
import type { DraftAction } from '@/hooks/resources/useDrafts';
import { useOrganization } from '@/contexts/MemberContext';
import type { Shift, ShiftAction } from '@/services/api/schema';
import { getDate } from '@/utils/dates';
import { CancelShiftSheet } from './CancelShiftSheet';
import { DraftActionSheet } from './DraftActionSheet';

type MenuAction =
  | Exclude<
      ShiftAction,
      'set_reminder' | 'bid' | 'withdraw_bid' | 'acknowledge'
    >
  | 'discard'
  | 'request_time_off';

const actionTiles: Record<MenuAction, IconAppearance> = {
  offer_swap: { icon: 'repeat', tone: 'blue' },
  request_cover: { icon: 'user-plus', tone: 'violet' },
  request_time_off: { icon: 'sun', tone: 'green' },
  publish: { icon: 'send', tone: 'green' },
  record_absence: { icon: 'user-x', tone: 'amber' },
  review_bids: { icon: 'list', tone: 'violet' },
  assign: { icon: 'user-check', tone: 'green' },
  edit: { icon: 'edit-2', tone: 'blue' },
  split: { icon: 'scissors', tone: 'violet' },
  view_history: { icon: 'rotate-ccw', tone: 'gray' },
  cancel: { icon: 'x-circle', tone: 'red' },
  discard: { icon: 'trash-2', tone: 'red' },
};

function ActionRow({
  action,
  onPress,
}: {
  action: MenuAction;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile {...actionTiles[action]} />}
      title={t(`schedule.actions.${action}`)}
      subtitle={t(`schedule.actionHints.${action}`)}
      onPress={onPress}
    />
  );
}

/** What the assignee may do with a shift. */
export function AssigneeActions({ shift }: { shift: Shift }): ReactNode {
  const { navigate } = useNavigation();
  const { timeZone } = useOrganization();
  const { id: shiftId, allowedActions } = shift;
  return (
    <ListGroup>
      {allowedActions.includes('offer_swap') && (
        <ActionRow
          action="offer_swap"
          onPress={() => navigate('SwapForm', { type: 'swap', shiftId })}
        />
      )}
      {allowedActions.includes('request_cover') && (
        <ActionRow
          action="request_cover"
          onPress={() => navigate('SwapForm', { type: 'cover', shiftId })}
        />
      )}
      {allowedActions.includes('request_cover') && (
        <ActionRow
          action="request_time_off"
          onPress={() =>
            navigate('TimeOffForm', { date: getDate(shift.start, timeZone) })
          }
        />
      )}
      {allowedActions.includes('set_reminder') && <ReminderRow shift={shift} />}
    </ListGroup>
  );
}

/** What a supervisor or admin may do with a shift. */
export function ApproverActions({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { navigate, goBack } = useNavigation();
  const [actionToConfirm, setActionToConfirm] = useState<
    DraftAction | 'cancel' | null
  >(null);
  const closeSheet = (): void => setActionToConfirm(null);
  const shiftId = shift.id;
  const allowedActions: (ShiftAction | MenuAction)[] = shift.allowedActions.map(
    (action) =>
      action === 'cancel' && shift.status === 'draft' ? 'discard' : action,
  );

  const handlers: [MenuAction, () => void][] = [
    ['publish', () => setActionToConfirm('publish')],
    ['record_absence', () => navigate('RecordAbsence', { shiftId })],
    ['review_bids', () => navigate('ShiftBids', { shiftId })],
    ['assign', () => navigate('FillVacancy', { shiftId })],
    ['edit', () => navigate('ShiftForm', { shiftId })],
    ['split', () => navigate('SplitShift', { shiftId })],
    ['view_history', () => navigate('ShiftHistory', { shiftId })],
    ['cancel', () => setActionToConfirm('cancel')],
    ['discard', () => setActionToConfirm('discard')],
  ];
  const allowedHandlers = handlers.filter(([action]) =>
    allowedActions.includes(action),
  );
  if (allowedHandlers.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('schedule.detail.manage')} />
      <ListGroup>
        {allowedHandlers.map(([action, onPress]) => (
          <ActionRow key={action} action={action} onPress={onPress} />
        ))}
      </ListGroup>
      {actionToConfirm === 'cancel' && (
        <CancelShiftSheet shift={shift} onClose={closeSheet} />
      )}
      {actionToConfirm === 'publish' && (
        <DraftActionSheet
          action="publish"
          drafts={[shift]}
          onClose={closeSheet}
        />
      )}
      {actionToConfirm === 'discard' && (
        <DraftActionSheet
          action="discard"
          drafts={[shift]}
          onClose={closeSheet}
          onDone={goBack}
        />
      )}
    </>
  );
}
