export const coverage = {
  title: 'Coverage',
  states: { staffed: 'Staffed', posted: 'Posted for bids', short: 'Short' },
  staffed: '{{requiredCount}} of {{requiredCount}} staffed',
  needsPosition: 'Needs {{missingCount}} {{positionName}}',
  needsPeople_one: 'Needs {{count}} person',
  needsPeople_other: 'Needs {{count}} people',
  missing_one: '{{count}} short',
  missing_other: '{{count}} short',
  fullyStaffed_one: 'The minimum of {{count}} person is met at every hour.',
  fullyStaffed_other: 'The minimum of {{count}} people is met at every hour.',
  post: 'Post as open shift',
  posted_one: '{{count}} open shift posted',
  posted_other: '{{count}} open shifts posted',
  alreadyPosted: 'This gap no longer needs an open shift.',
  fill: 'Find someone',
  gapEnded: 'This time has passed.',
  setMinimums: 'Set minimums',
  emptyForSupervisor:
    'Gaps show here once an administrator sets minimums for your units.',
  requirements: {
    title: 'Minimum staffing',
    emptyTitle: 'No minimums yet',
    emptyMessage:
      'Say how many people each unit needs, and Turnout shows every gap.',
    minimum: 'Min. {{minCount}}',
    add: 'Add a minimum',
    edit: 'Edit minimum',
    minCount: 'People on duty, at least',
    weekdays: 'Days',
    startTime: 'From',
    endTime: 'Until',
    timeHint:
      'The same time twice means 24 hours. An earlier end means the next day.',
    saved: 'Minimum saved',
    remove: 'Remove minimum',
    removeTitle: 'Remove this minimum?',
    removeMessage:
      'Its gaps will no longer be shown. Shifts that are already posted stay.',
    removed: 'Minimum removed',
  },
  errors: {
    too_many_requirements:
      'An organization can have 10,000 minimums. Remove one first.',
  },
};
