import { auditActions } from './auditActions';
import { auditFields } from './auditFields';

export const audit = {
  title: 'Audit log',
  serverActor: 'Turnout',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  fromDate: 'From {{date}}',
  rank: 'No. {{rank}} of {{candidateCount}}',
  reasonHint: 'Kept in the audit log',
  filters: {
    memberId: 'Member',
    kind: 'Kind',
    dates: 'Dates',
    datesTitle: 'Changes made on',
    allKinds: 'Everything',
    clear: 'Clear filter: {{label}}',
  },
  kinds: {
    shift: 'Shifts and imports',
    bid: 'Bids and awards',
    swap: 'Swaps and covers',
    time_off: 'Time off',
    timecard: 'Timecards',
    payroll: 'Payroll',
    member: 'Members',
    communication: 'Messages and events',
    setting: 'Settings',
  },
  empty: {
    title: 'No changes match',
    message: 'Try other dates, or remove a filter.',
    action: 'Clear filters',
  },
  history: {
    title: 'Shift history',
    emptyTitle: 'No changes yet',
    emptyMessage:
      'Edits, bids, swaps and time off for this shift will be listed here.',
  },
  actions: auditActions,
  ...auditFields,
  errors: {},
};
