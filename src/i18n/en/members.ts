export const members = {
  title: 'Members',
  add: 'Add member',
  import: 'Import members',
  search: 'Search members',
  inactive: 'Inactive',
  noResultsHint: 'Nobody matches. Check the spelling, or remove a filter.',
  empty: {
    title: 'Only you so far',
    message:
      'Add people one at a time, or bring in your roster from a spreadsheet.',
  },
  filters: {
    inactive: 'Inactive',
    supervisor: 'Supervisors',
    admin: 'Administrators',
  },
  detail: {
    title: 'Member',
    ownTitle: 'Your profile',
    inactiveNotice: 'Deactivated. This member cannot sign in or be scheduled.',
    noPosition: 'No position',
    noUnit: 'No unit',
    employeeNumber: 'Employee {{employeeNumber}}',
    hired: 'Hired {{date}}',
    upcomingShifts: 'Upcoming shifts',
    noShifts: 'No shifts in the next {{weekCount}} weeks.',
    showMoreShifts: 'Show {{weekCount}} weeks',
    records: 'Records',
    auditLog: 'Audit log',
  },
  linkFailed: {
    tel: 'This device cannot make calls. The number is {{address}}.',
    mailto: 'This device has no mail app. The address is {{address}}.',
  },
  form: {
    createTitle: 'New member',
    editTitle: 'Edit member',
    name: 'Full name',
    email: 'Email',
    emailHint: 'They sign in with a code sent here.',
    emailChangeHint: 'Changing it signs them out everywhere.',
    phone: 'Phone',
    role: 'Role',
    positions: 'Positions',
    positionsHint: 'They can take shifts only in these positions.',
    employeeNumber: 'Employee number',
    employeeNumberHint: 'Identifies them in payroll exports.',
    hireDate: 'Hire date',
    hireDateHint: 'Sets seniority for bids and leave accrual.',
    sendInvitation: 'Email an invitation',
    sendInvitationHint: 'With your organization code',
  },
  roleHints: {
    worker: 'Works, bids, trades and requests time off.',
    supervisor: 'Also approves requests and fills vacancies in their units.',
    admin: 'Manages the schedule, people and settings.',
  },
  access: { title: 'Access', invite: 'Send invitation' },
  signOut: {
    action: 'Sign out everywhere',
    title: 'Sign {{name}} out everywhere?',
    message:
      'Use this after a lost phone. Every device is signed out and their calendar link stops working. They can sign in again with their email.',
  },
  deactivation: {
    action: 'Deactivate',
    title: 'Deactivate {{name}}?',
    message:
      'Past shifts, timecards and balances are kept. You can reactivate them later.',
    access: 'They are signed out and get no more notifications.',
    shiftInProgress:
      'Their current shift ends now, and the rest opens for bids.',
    futureShiftCount_one: '{{count}} future shift opens for bids.',
    futureShiftCount_other: '{{count}} future shifts open for bids.',
    draftCount_one: '{{count}} draft is left unassigned.',
    draftCount_other: '{{count}} drafts are left unassigned.',
    bidCount_one: '{{count}} bid is withdrawn.',
    bidCount_other: '{{count}} bids are withdrawn.',
    swapCount_one: '{{count}} pending swap or cover is cancelled.',
    swapCount_other: '{{count}} pending swaps or covers are cancelled.',
    timeOffCount_one: '{{count}} pending time-off request is cancelled.',
    timeOffCount_other: '{{count}} pending time-off requests are cancelled.',
    approvedTimeOffCount_one:
      '{{count}} approved time-off request is kept. Cancel it if it should not be paid.',
    approvedTimeOffCount_other:
      '{{count}} approved time-off requests are kept. Cancel those that should not be paid.',
  },
  reactivation: {
    action: 'Reactivate',
    title: 'Reactivate {{name}}?',
    message:
      'They can sign in and be scheduled again. Shifts that were opened do not return to them.',
  },
  toasts: {
    added: '{{name}} was added',
    saved: '{{name}} was updated',
    deactivated: '{{name}} was deactivated',
    reactivated: '{{name}} was reactivated',
    invited: 'An invitation is on its way to {{name}}',
    signedOut: '{{name}} was signed out everywhere',
  },
  audienceKinds: { all: 'Everyone', units: 'Units', members: 'People' },
  errors: {
    email_taken:
      '{{memberName}} already has this email address. If they were deactivated, reactivate them instead.',
    employee_number_taken: '{{memberName}} already has this employee number.',
    last_admin:
      'This is the only active administrator. Make someone else an administrator first.',
  },
};
