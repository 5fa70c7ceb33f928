export const payroll = {
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  hoursTitle: 'Hours for payroll',
  categories: {
    regular: 'Regular',
    overtime: 'Overtime',
    comp_time: 'Banked overtime',
    time_off: 'Time off',
  },
  sources: {
    punches: 'Punches',
    schedule: 'Schedule',
    swap: 'Traded shift',
  },
  kinds: {
    weekly: '40-hour week',
    fire: 'Fire, 7(k)',
    law_enforcement: 'Law enforcement, 7(k)',
    hospital: 'Hospital, 8 and 80',
    exempt: 'Exempt',
  },
  kindHints: {
    weekly: 'Most staff, including civilian dispatchers.',
    fire: 'Firefighters of a public agency. Not for civilian dispatchers.',
    law_enforcement:
      'Sworn and corrections officers of a public agency. Not for civilian dispatchers.',
    hospital: 'Hospital and residential care staff who have agreed to it.',
    exempt: 'Salaried staff who earn no overtime.',
  },
  threshold: {
    none: 'No overtime',
    period: 'Overtime after {{hours}} hours in {{days}} days',
    daily:
      'Overtime after {{dailyHours}} hours in a day or {{hours}} hours in {{days}} days',
  },
  progress: {
    week: 'Week of {{dates}}',
    workPeriod: 'Work period {{dates}}',
    counted: '{{counted}} of {{threshold}}',
    overtime: '{{duration}} overtime',
    remaining: '{{duration}} under the threshold',
    upcoming: '{{duration}} still scheduled',
  },
  detail: {
    title: 'How this was counted',
    workPeriods: 'Hours in order',
    methods: {
      weekly:
        'Each week stands alone. Its hours are added in the order they were worked, and those past the threshold are overtime (29 CFR 778.103).',
      fire: 'Each work period stands alone. Its hours are added in the order they were worked, and those past the threshold for fire protection are overtime (29 CFR 553.230).',
      law_enforcement:
        'Each work period stands alone. Its hours are added in the order they were worked, and those past the threshold for law enforcement are overtime (29 CFR 553.230).',
      hospital:
        "Hours past the daily threshold are overtime. The rest are added in order, and those past the work period's threshold are overtime too. A day starts at the same time as the work period (29 CFR 778.601).",
      exempt: 'Under this rule every hour is a regular hour.',
    },
    swapRule:
      "A traded shift's scheduled hours stay with the member first scheduled. The substitute is credited only with time outside the shift (29 CFR 553.31).",
    carried: 'Regular hours under the previous rule',
    countedTimeOff: 'Paid time off, counted first',
    runningTotal: 'Total {{duration}}',
    otherPeriod: 'Other pay period',
    empty: 'No worked hours count in this pay period yet.',
    lines: 'By day',
    footnote:
      'The total counts regular hours only. Seconds are dropped from each punch. Hours are reported on the day their clock-in or shift began.',
  },
  swaps: {
    title: 'Trades',
    credited: 'Credited to {{name}}',
    assignee: '{{duration}} shift taken by {{name}}',
  },
  compTime: {
    title: 'Comp time',
    notElected: 'Overtime is paid, not banked',
    noOvertime: 'Chosen, with no overtime to bank so far',
    banked: '{{banked}} of overtime banks {{earned}}',
    capped: 'The rest is paid, at the {{hours}}-hour cap',
    explanation:
      'Each hour of overtime that you bank becomes 1.5 hours of time off when your timecard is approved. Your bank holds up to {{hours}} hours. The rest is paid.',
    question: 'How much do you want to bank?',
    periodOvertime: 'Your overtime in this pay period: {{duration}}.',
    choices: {
      none: 'None',
      part: 'Some',
      all: 'All',
    },
    limit: 'Bank up to',
    reapproval: 'A change sends your timecard back for approval.',
    saved: 'Comp time choice saved',
  },
  statuses: {
    in_progress: 'In progress',
    empty: 'No hours',
    pending: 'Pending',
    changed: 'Changed',
    approved: 'Approved',
  },
  issues: {
    unmatched_in: 'No clock-out: {{dates}}',
    reported_out: 'Reported clock-out to review: {{dates}}',
    pending_correction: 'Correction to decide: {{dates}}',
    worked_time_off: 'Paid for both punches and time off: {{dates}}',
    inactive_time_off: 'Paid time off of a deactivated member: {{dates}}',
    no_punches: 'Shift with no punches: {{dates}}',
    exception: 'Punch exception: {{dates}}',
  },
  approval: {
    title: 'Approval',
    approved: 'Approved by {{name}} on {{date}}',
    changed:
      'Needs approval again. On {{date}} {{name}} approved {{regular}} regular, {{overtime}} overtime and {{timeOff}} time off.',
    exported: 'Exported for payroll',
    done: 'Timecard approved for {{name}}',
  },
  outdatedPeriod: {
    unapproved_one:
      '{{dates}} was exported, but {{count}} timecard has changed since or was never approved. Pay may be owed.',
    unapproved_other:
      '{{dates}} was exported, but {{count}} timecards have changed since or were never approved. Pay may be owed.',
    unexported: '{{dates}} has approved changes that are not exported yet.',
    open: 'Open {{dates}}',
  },
  team: {
    title: 'Timecards',
    attention: 'To review',
    clean: 'Clean',
    approved: 'Approved',
    inProgress: 'Hours so far. You can approve them once the pay period ends.',
    approveClean_one: 'Approve {{count}} clean timecard',
    approveClean_other: 'Approve {{count}} clean timecards',
    approveCleanTitle_one: 'Approve {{count}} timecard?',
    approveCleanTitle_other: 'Approve {{count}} timecards?',
    approveCleanMessage:
      'This approves every timecard with no exception and no missed shift, and posts the comp time that was chosen. A timecard that changes later comes back to you.',
    approvedCount_one: '{{count}} timecard approved',
    approvedCount_other: '{{count}} timecards approved',
    emptyTitle: 'No timecards',
    emptyMessage: 'Ask an administrator to add you to the units you supervise.',
  },
  rules: {
    title: 'Pay rules',
    one: 'Pay rule',
    new: 'New pay rule',
    edit: 'Edit pay rule',
    defaultName: 'Default rule',
    onlyDefault:
      'Everyone is on the default rule. Add a rule for firefighters, officers, hospital staff or exempt members.',
    defaultHint:
      'New members start on the default rule until you assign another.',
    weekStart: 'Weeks start {{weekday}}, {{time}}',
    periodStart: 'Repeats from {{date}}, {{time}}',
    sources: {
      punches: 'Hours from punches',
      schedule: 'Hours from the schedule, plus time outside it',
    },
    countsTimeOff: 'Time off counts toward overtime',
    compTimeCap: 'Comp time up to {{hours}} hours',
    members: 'Members',
    from: 'From {{date}}',
    until: 'Until {{date}}',
    noMembers: 'Nobody is on this rule',
    noMembersHint: 'Assign people, units or everyone from a date.',
    saved: 'Pay rule saved',
    archive: 'Archive',
    archived: 'Archived',
    archivedToast: 'Pay rule archived',
    archiveTitle: 'Archive {{name}}?',
    archiveMessage: 'It can no longer be assigned. Past timecards keep it.',
    restore: 'Restore',
    restoreTitle: 'Restore {{name}}?',
    restoreMessage: 'It can be edited and assigned again.',
  },
  form: {
    editNotice:
      'Edits apply to past pay periods too, and return the timecards they alter for approval. To change from a date, make a new rule and assign it.',
    namePlaceholder: 'Fire crews',
    kind: 'Overtime rule',
    publicAgencyOnly:
      'The law allows 7(k) only in a public agency, and your organization is not set up as one.',
    length: 'Work period',
    contractHours: 'Contract threshold in hours',
    contractHoursHint:
      'Only if your contract pays overtime before the legal {{hours}} hours.',
    countsTimeOff: 'Count paid time off',
    countsTimeOffHint: 'Only if your contract counts it toward overtime.',
    startDate: 'First day of a work period',
    startDateHint:
      'It repeats every {{days}} days, whatever the pay period is.',
    startTime: 'Starts at',
    startTimeHint: 'Choose your shift change, so that no shift is cut in two.',
    source: 'Hours come from',
    sourceHints: {
      punches: 'The time between clock-in and clock-out.',
      schedule:
        'Published shifts, for crews that do not punch. Punched or corrected time outside a shift is added.',
    },
    compTime: 'Allow comp time',
    compTimeHint: 'Members can bank overtime at 1.5 hours each.',
    bank: 'Banked as',
    publicSafety: 'Public-safety work',
    publicSafetyHint: 'Includes emergency response. It allows a higher cap.',
    cap: 'Cap in hours',
    capHint:
      'The legal cap of {{maxHours}} hours applies unless you set a lower one.',
    capError: 'Enter a whole number from 1 to {{maxHours}}.',
  },
  assignment: {
    title: 'Assign members',
    submit: 'Assign rule',
    audience: 'Who is paid by this rule?',
    audienceHint: 'Members who join later start on the default rule.',
    startDate: 'From',
    startDateHint:
      'It replaces their other rules from this day on. The first day of a work period is best.',
    pastNotice:
      'This reaches into a past pay period. The timecards it alters return for approval.',
    done: 'Pay rule assigned',
  },
  exports: {
    title: 'Payroll export',
    original: 'Original',
    revision: 'Revision {{revision}}',
    changeCount_one: '{{count}} member changed',
    changeCount_other: '{{count}} members changed',
    create: 'Create export',
    createRevision: 'Export the changes',
    upToDate: 'Every approved hour of this pay period has been exported.',
    omittedNames: 'Not approved, so left out: {{names}}.',
    openMembers: 'Open Members',
    unnumberedNames:
      'No employee number: {{names}}. Add it under Members before you export.',
    moreNames: '{{names}} and {{moreCount}} more',
    review: 'Review',
    confirmTitle: 'Export {{dates}}?',
    confirmMessage:
      'An export is kept and never changes. Anything approved or corrected later goes into a revision with only the differences.',
    confirmOmitted_one:
      '{{count}} timecard is not approved and will be left out.',
    confirmOmitted_other:
      '{{count}} timecards are not approved and will be left out.',
    confirm: 'Export',
    created: 'Export created',
    past: 'Past exports',
    emptyTitle: 'No exports yet',
    emptyMessage: "Approve a pay period's timecards, then export them here.",
    omittedCount_one: '{{count}} member left out',
    omittedCount_other: '{{count}} members left out',
    omitted: 'Left out',
    omittedHint:
      'Their timecards were not approved at the time. Once they are, the next revision holds their hours.',
    completeTitle: 'Nobody was left out',
    completeMessage: 'Every timecard with hours was approved.',
    formatHint:
      "Import the CSV file into your payroll system. To read it in Excel, share the Excel file, which keeps employee numbers' leading zeros.",
    revisionHint:
      'A revision holds only the differences. Import it on top of the earlier files. Negative hours take back hours that were already exported.',
    shareCsv: 'Share CSV file',
    shareXlsx: 'Share Excel file',
  },
  codes: {
    title: 'Pay codes',
    hint: 'Use the codes that your payroll system expects. Past exports keep the codes they were made with.',
    saved: 'Pay codes saved',
  },
  errors: {
    pay_rule_name_taken: 'Another pay rule already has this name.',
    pay_rule_in_use:
      'Members are still on this rule. Assign them another one first.',
    too_many_pay_rules:
      'There is no room for another pay rule. Reuse an existing one.',
    threshold_too_high: 'A contract threshold cannot be above the legal one.',
    comp_time_cap_too_high:
      'The law caps this comp-time bank at {{maxHours}} hours.',
    comp_time_not_allowed:
      'Comp time needs a public agency and a pay rule that allows it.',
    timecard_exported:
      'This timecard has gone to payroll, so the choice can no longer change.',
    timecard_changed:
      'These hours have just changed. Check them and approve again.',
    timecard_unmatched_in: 'Add the missing clock-out before approving.',
    timecard_reported_out: 'Review the reported clock-out before approving.',
    timecard_pending_correction: 'Decide the correction before approving.',
    period_not_ended: 'This pay period has not ended yet.',
    nothing_to_export:
      'There are no new approved hours to export for this pay period.',
    pay_code_duplicate:
      '{{payCode}} is used twice. Overtime and banked overtime each need their own code.',
  },
};
