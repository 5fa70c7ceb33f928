import type { IconName } from '@/components/common';
import type { ToneName } from '@/theme';

interface Marker {
  icon: IconName;
  tone: ToneName;
}

const sentMarker: Marker = { icon: 'send', tone: 'blue' };
const approvedMarker: Marker = { icon: 'check', tone: 'green' };
const refusedMarker: Marker = { icon: 'x', tone: 'red' };
const closedMarker: Marker = { icon: 'slash', tone: 'gray' };
const changedMarker: Marker = { icon: 'edit-2', tone: 'blue' };

/** Keyed by an action, or by a verb for every action that has it. */
const markers: Record<string, Marker> = {
  'bid.created': sentMarker,
  'swap.created': sentMarker,
  'shift.awarded': { icon: 'award', tone: 'green' },
  'member.created': { icon: 'user-plus', tone: 'blue' },
  created: { icon: 'plus', tone: 'blue' },
  requested: sentMarker,
  sent: sentMarker,
  invited: sentMarker,
  published: { icon: 'calendar', tone: 'blue' },
  accepted: { icon: 'user-check', tone: 'blue' },
  assigned: { icon: 'user-check', tone: 'green' },
  opened: { icon: 'plus-square', tone: 'violet' },
  split: { icon: 'scissors', tone: 'violet' },
  approved: approvedMarker,
  awarded: approvedMarker,
  acknowledged: approvedMarker,
  recorded: { icon: 'edit-3', tone: 'green' },
  applied: { icon: 'edit-3', tone: 'green' },
  posted: { icon: 'trending-up', tone: 'green' },
  adjusted: { icon: 'sliders', tone: 'amber' },
  declined: refusedMarker,
  denied: refusedMarker,
  rejected: refusedMarker,
  deactivated: { icon: 'user-x', tone: 'red' },
  deleted: { icon: 'trash-2', tone: 'red' },
  cancelled: closedMarker,
  withdrawn: closedMarker,
  invalidated: closedMarker,
  superseded: closedMarker,
  unassigned: { icon: 'user-minus', tone: 'gray' },
  archived: { icon: 'archive', tone: 'gray' },
  signed_out: { icon: 'log-out', tone: 'gray' },
  expired: { icon: 'clock', tone: 'gray' },
};

export function getMarker(action: string): Marker {
  const verb = action.slice(action.indexOf('.') + 1);
  return markers[action] ?? markers[verb] ?? changedMarker;
}
