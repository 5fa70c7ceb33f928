export const organization = {
  name: 'Organization name',
  setup: {
    title: 'Set up your organization',
    progress: 'Step {{stepNumber}} of {{stepCount}}',
    adminName: 'Your name',
    remove: 'Remove {{name}}',
    addAtLeastOne: 'Add at least one to continue.',
    finish: 'Finish setup',
    names: {
      title: 'Welcome to Turnout',
      hint: 'A few quick questions. You can change every answer later.',
    },
    sector: {
      title: 'What kind of work do you do?',
      hint: 'We will suggest units, positions and leave types for you to edit.',
    },
    units: {
      title: 'Where do people work?',
      hint: 'A unit is a station, ward or team. Every shift belongs to one.',
    },
    positions: {
      title: 'Which positions do you staff?',
      hint: 'People can take shifts only in the positions they hold.',
    },
    ptoTypes: {
      title: 'What time off do you offer?',
      hint: 'Each type has its own balance, counted in hours or in days.',
    },
    payPeriod: {
      title: 'What is your pay period?',
      hint: 'Timecards are totaled and approved by pay period.',
    },
    swapCredit: {
      title: 'Who is credited for a trade?',
      hint: 'This decides whose timecard and overtime a traded shift counts toward.',
    },
  },
  sectors: {
    fire: {
      name: 'Fire and rescue',
      units: ['Station 1', 'Station 2'],
      positions: ['Captain', 'Engineer', 'Firefighter', 'Paramedic'],
      ptoTypes: ['Vacation', 'Sick', 'Comp time'],
    },
    police: {
      name: 'Police',
      units: ['Patrol', 'Investigations', 'Traffic'],
      positions: ['Lieutenant', 'Sergeant', 'Officer', 'Detective'],
      ptoTypes: ['Vacation', 'Sick', 'Comp time'],
    },
    ems: {
      name: 'EMS',
      units: ['Medic 1', 'Medic 2'],
      positions: ['Field Supervisor', 'Paramedic', 'EMT'],
      ptoTypes: ['Vacation', 'Sick'],
    },
    dispatch: {
      name: 'Dispatch',
      units: ['Communications Center'],
      positions: ['Shift Supervisor', 'Dispatcher', 'Call Taker'],
      ptoTypes: ['Vacation', 'Sick', 'Comp time'],
    },
    hospital: {
      name: 'Hospital',
      units: ['Emergency', 'ICU', 'Med-Surg'],
      positions: ['Charge Nurse', 'Registered Nurse', 'Nursing Assistant'],
      ptoTypes: ['PTO', 'Sick', 'Education'],
    },
    other: {
      name: 'Something else',
      units: ['Main Site'],
      positions: ['Shift Lead', 'Staff'],
      ptoTypes: ['Vacation', 'Sick'],
    },
  },
  settings: {
    title: 'Setup',
    codeHint: 'Members type this to sign in.',
    structure: 'Structure',
    general: 'General',
    rules: 'Rules',
    sections: {
      general: 'Name and time zone',
      payPeriod: 'Pay period',
      grace: 'Clock grace',
      swapCredit: 'Trade credit',
    },
    links: {
      WorkAreas: { title: 'Work areas', hint: 'Where people clock in' },
      RankingPolicy: {
        title: 'Bid ranking',
        hint: 'Who is first for an open shift',
      },
      StaffingRequirements: {
        title: 'Minimum staffing',
        hint: 'Head count by unit and position',
      },
      PayRules: { title: 'Pay rules', hint: 'Overtime and work periods' },
      AccrualPolicies: {
        title: 'Accrual policies',
        hint: 'How time off is earned',
      },
      NotificationConfig: {
        title: 'Notifications',
        hint: 'Which alerts members can get',
      },
    },
  },
  timeZone: {
    label: 'Time zone',
    hint: 'The time there is now {{time}}.',
    changeWarning:
      'Existing shifts and punches are not moved, so they will show at different clock times. Pay periods with approved timecards do not change.',
    regions: {
      eastern: 'Eastern Time',
      central: 'Central Time',
      mountain: 'Mountain Time',
      arizona: 'Arizona',
      pacific: 'Pacific Time',
      alaska: 'Alaska',
      hawaii: 'Hawaii',
    },
  },
  payPeriod: {
    length: 'Length',
    weeks_one: '{{count}} week',
    weeks_other: '{{count}} weeks',
    start: 'First day of a period',
    startHint: 'Any past or future period will do.',
    preview: 'Periods run {{first}}, then {{second}}, and so on.',
    changeWarning:
      'The new periods begin after the last one with an approved timecard, so the first may be shorter.',
  },
  grace: {
    label: 'Before and after shift times',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
    hint: 'A punch further than this from the start or end of a shift is marked early or late. It still counts in full.',
  },
  swapCredit: {
    publicAgency: 'We are a public agency',
    publicAgencyHint: 'State or local government',
    swapCreditRule: 'In a swap, the hours go to',
    coverCreditRule: 'In a cover, the hours go to',
    rules: {
      assignee: 'Whoever works the shift',
      first_scheduled: 'Whoever was first scheduled',
      mixed: 'Differs for swaps and covers',
    },
    publicNotice:
      'For a voluntary trade, a public agency may leave the hours with the member first scheduled, so it causes no overtime (29 CFR 553.31).',
    privateNotice:
      'Hours go to whoever works the shift. Only a public agency can choose otherwise.',
  },
  units: {
    title: 'Units',
    hint: 'Stations, wards or teams. Every shift belongs to one.',
    empty: 'No units yet',
    add: 'Add unit',
    edit: 'Edit unit',
    draftLabel: 'Unit {{number}}',
    ownWorkArea: 'Has its own work area',
  },
  positions: {
    title: 'Positions',
    hint: 'The qualifications that shifts require.',
    empty: 'No positions yet',
    add: 'Add position',
    edit: 'Edit position',
    draftLabel: 'Position {{number}}',
  },
  ptoTypes: {
    title: 'PTO types',
    hint: 'Each kind of paid time off has its own balance.',
    empty: 'No PTO types yet',
    add: 'Add PTO type',
    edit: 'Edit PTO type',
    draftLabel: 'Type {{number}}',
  },
  catalog: {
    name: 'Name',
    activeCount: '{{count}} active',
    archived: 'Archived',
    archivedNotice:
      'Archived. It stays on existing records, but cannot be chosen for new ones.',
    restore: 'Restore',
    archive: {
      action: 'Archive',
      title: 'Archive {{name}}?',
      message:
        'It stays on existing records, but cannot be chosen for new ones. You can restore it later.',
    },
    delete: {
      action: 'Delete',
      title: 'Delete {{name}}?',
      message:
        'This cannot be undone. It works only if no member, shift or other record uses it.',
    },
  },
  limits: {
    minRestHours: 'Minimum hours of rest',
    maxContinuousHours: 'Maximum hours in a row',
    none: 'No limit',
    hint: 'Approvers see a warning when a change breaks a limit. It never blocks them.',
    tooHigh: 'Enter at most {{maxHours}} hours.',
    restSummary: '{{hours}}h rest',
    continuousSummary: 'Up to {{hours}}h in a row',
  },
  ptoUnits: {
    label: 'Counted in',
    hint: 'This is fixed once a balance, request or policy uses the type.',
    hours: 'Hours',
    days: 'Days',
    countedIn: { hours: 'Counted in hours', days: 'Counted in days' },
  },
  toasts: {
    setUp: '{{name}} is ready',
    settingsSaved: 'Settings saved',
    create: 'Added',
    update: 'Changes saved',
    archive: 'Archived',
    restore: 'Restored',
    delete: 'Deleted',
  },
  errors: {
    blank_name: 'Enter a name.',
    text_too_long: 'Use at most {{maxLength}} characters.',
    unit_name_taken: 'Another unit has this name. It may be archived.',
    position_name_taken: 'Another position has this name. It may be archived.',
    pto_type_name_taken: 'Another PTO type has this name. It may be archived.',
    record_in_use:
      '{{name}} is in use, so it cannot be deleted. It can be archived instead.',
    last_unit: 'An organization needs at least one unit.',
    pto_unit_fixed:
      '{{name}} is in use, so it cannot change between hours and days. Add a new type instead.',
    catalog_full: 'This list can hold at most {{maxCount}} entries.',
    credit_rule_not_allowed:
      'Only a public agency can leave the hours with the member first scheduled.',
  },
};
