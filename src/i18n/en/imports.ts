export const imports = {
  row: 'Row {{rowNumber}}',
  formats: { xlsx: 'Excel', csv: 'CSV' },
  members: {
    name: 'Members',
    importHint: 'People and their opening time-off balances',
    columnsHint:
      'One person a row, with a name and an email. Employee number, units, positions and balances are optional.',
    repeatHint: 'People already here are updated. Empty cells erase nothing.',
    reviewTitle: 'Review members',
    submit_one: 'Import {{amount}} member',
    submit_other: 'Import {{amount}} members',
    resultTitle: 'Members imported',
    exportHint: 'Active members, their details and balances',
    xlsxHint: 'Keeps leading zeros in employee numbers',
    exportNote:
      'You can edit this file and import it again. It holds contact details and balances, so share it with care.',
    export: 'Export members',
    templateFileName: 'members-template',
    exportFileName: 'members-{{today}}',
  },
  shifts: {
    name: 'Shifts',
    importHint: 'Assigned and open shifts',
    columnsHint:
      'One shift a row: date, start, end, unit, position, and a name, email or employee number. No person makes an open shift.',
    repeatHint: 'Shifts already here are never doubled, moved or removed.',
    reviewTitle: 'Review shifts',
    submit_one: 'Import {{amount}} shift',
    submit_other: 'Import {{amount}} shifts',
    resultTitle: 'Shifts imported',
    exportHint: 'The schedule for up to a year',
    xlsxHint: 'Laid out to print as a roster',
    exportNote:
      'The file has published and open shifts, without drafts, in the same columns as an import.',
    export: 'Export shifts',
    templateFileName: 'shifts-template',
    exportFileName: 'schedule-{{startDate}}-{{endDate}}',
  },
  start: {
    title: 'Import',
    ownFile: 'Use the file you have',
    previewHint: 'You see a preview before anything is saved.',
    limits: 'Excel (.xlsx) or CSV, up to 10 MB and 50,000 rows.',
    template: 'Or start from a template',
    templateHint: 'Send it to yourself and replace the example rows.',
    chooseFile: 'Choose a file',
    unreadable: "Couldn't open that file. Save it to this phone and try again.",
  },
  review: {
    addCount: 'To add',
    updateCount: 'To update',
    skipCount: 'No change',
    sheet: 'Sheet',
    sheetHint: 'One sheet is imported at a time.',
    unchanged: 'There is nothing new to import in this file.',
    keptBalances_one:
      '{{count}} balance differs from the file and stays as it is, because it is already in use. Adjust it in PTO balances.',
    keptBalances_other:
      '{{count}} balances differ from the file and stay as they are, because they are already in use. Adjust them in PTO balances.',
    guessedEncoding:
      'This file uses an older text format, so check letters like ñ and é below. If one is wrong, save the file as .xlsx or CSV UTF-8.',
    showMore: 'Show more',
    refused: "This file can't be imported",
    chooseAnother: 'Choose another file',
    chooseCorrected: 'Choose the corrected file',
  },
  dateOrder: {
    title: 'Which date is {{value}}?',
    hint: 'Your answer applies to every date in the file.',
    month_first: 'Month first',
    day_first: 'Day first',
    required: 'Answer the date question to continue.',
  },
  sendInvitations: {
    title: 'Send invitations',
    onHint: 'Each new member gets an email with your organization code.',
    offHint: 'Off: you give people the organization code yourself.',
  },
  saveAsDrafts: {
    title: 'Save as drafts',
    onHint: 'Only administrators see the new shifts until you publish them.',
    offHint: 'Off: the shifts are published now, and each person is notified.',
  },
  problems: {
    summary_one:
      '{{amount}} problem to fix. Correct the file, or change how a column is read below.',
    summary_other:
      '{{amount}} problems to fix. Correct the file, or change how a column is read below.',
    truncated: 'Only {{amount}} problems are listed at a time.',
    positionNotHeld:
      '{{memberName}} does not hold the {{value}} position. Add it to their profile first.',
  },
  names: {
    title: 'Will be created',
    newUnitNames: 'Units',
    newPositionNames: 'Positions',
    newPtoTypeNames: 'Time-off types',
    more: '{{amount}} more',
  },
  samples: {
    title: 'Sample rows',
    add: 'Add',
    update: 'Update',
    skip: 'No change',
    openShift: 'Open shift',
    changes: 'Changes: {{fields}}',
    publishesDraft: 'Publishes the matching draft',
    employeeNumber: 'No. {{employeeNumber}}',
    hired: 'Hired {{date}}',
  },
  columns: {
    title: 'Columns',
    hint: 'Tap one to change it',
    ignored_one: 'The column {{names}} is not imported.',
    ignored_other: 'These columns are not imported: {{names}}.',
    untitled: 'Column {{letters}}',
    empty: 'No values',
    balance: '{{name}} balance',
    newBalance: 'Balance of a new time-off type',
    sheetTitle: 'Read “{{name}}” as',
  },
  fields: {
    ignored: 'Not imported',
    name: 'Full name',
    first_name: 'First name',
    last_name: 'Last name',
    email: 'Email',
    employee_number: 'Employee number',
    role: 'Role',
    units: 'Units',
    positions: 'Positions',
    hire_date: 'Hire date',
    phone: 'Phone',
    balance: 'Balances',
    date: 'Date',
    start: 'Start time',
    end: 'End time',
    end_date: 'End date',
    unit: 'Unit',
    position: 'Position',
    employee: 'Person',
    notes: 'Notes',
  },
  result: {
    addCount: 'Added',
    updateCount: 'Updated',
    skipCount: 'No change',
    invited:
      'Invitations with the organization code {{code}} are on their way.',
    enrolled:
      'They sign in with their email and the organization code {{code}}.',
    drafted:
      'The new shifts are drafts. Members see them once you publish them.',
    published: 'The shifts are on the schedule.',
    next: 'What’s next',
  },
  steps: {
    rotations: {
      title: 'Set up a rotation',
      hint: 'Schedule a whole year from a pattern',
    },
    importShifts: {
      title: 'Import shifts',
      hint: 'From another file or sheet',
    },
    members: { title: 'See members', hint: 'Check roles, units and positions' },
    drafts: {
      title: 'Review drafts',
      hint: 'Publish them when they look right',
    },
    schedule: {
      title: 'See the schedule',
      hint: 'Starting at the first imported shift',
    },
  },
  export: {
    title: 'Export',
    dates: 'Dates',
    format: 'File type',
    csvHint: 'Plain text for other software',
  },
  errors: {
    file_has_no_rows:
      'This file has no rows to import. Add at least one row under the column titles.',
    file_is_xls:
      'This is an old .xls file, or it has a password. In Excel, choose Save As, then Excel Workbook (.xlsx), without a password.',
    file_not_table:
      'No table with columns was found in this file. Save it as an Excel workbook (.xlsx) or as CSV UTF-8.',
    too_many_rows:
      'A file can have up to 50,000 rows. Split it into smaller files.',
    table_too_large:
      'This file holds too much data. Copy only the rows and columns to import into a new file.',
    unclosed_quote:
      'A quotation mark on line {{lineNumber}} is not closed at the end of its cell. Fix it, or save the file as .xlsx.',
    import_has_problems:
      'Something changed after the preview, so nothing was imported. Check the problems listed.',
    export_too_large:
      'These dates have more than 50,000 shifts. Choose fewer dates or one unit.',
    missing_column:
      'No column is read as “{{fieldName}}”. Choose one below, or add it to the file.',
    employee_column_unknown:
      'No column is read as “Person”. Choose one below. If all shifts are open, tap each unused column and confirm “Not imported”.',
    missing_value: '“{{fieldName}}” is empty. Fill it in on every row.',
    extra_cells:
      'This row has more cells than there are column titles. Look for a stray comma.',
    date_order_required: 'Choose whether the month or the day comes first.',
    unreadable_date:
      '“{{value}}” is not a date, or its day and month are in a different order than in the other rows. Write it like 2027-07-14.',
    unreadable_time:
      '“{{value}}” is not a clear time. Write it like 07:00, 0700 or 7:00 AM.',
    unreadable_number:
      '“{{value}}” is not a usable amount. Write it like 120.5, or leave the cell empty.',
    ambiguous_number:
      '“{{value}}” could mean decimals or thousands. Write it like 1250 or 1.25.',
    negative_opening_balance: 'An opening balance cannot be below zero.',
    balance_unit_mismatch:
      'This column and {{ptoTypeName}} do not both count hours, or both days. Convert the amounts and the title, or leave the column out.',
    unknown_role:
      '“{{value}}” is not a role. Use worker, supervisor or admin, or read this column as Positions.',
    email_required:
      'This row matches no member, and a new member needs an email.',
    duplicate_member:
      'This person is also in row {{otherRowNumber}}. Keep one of the two rows.',
    unknown_member:
      '“{{value}}” is not a member. Check the spelling, or import your members first.',
    ambiguous_member:
      '“{{value}}” matches {{matchCount}} members. Use an email or employee number.',
    member_mismatch:
      'This cell says “{{value}}”, but the email or employee number in this row belongs to {{memberName}}.',
    rows_overlap:
      '{{memberName}} has an overlapping shift in row {{otherRowNumber}}.',
  },
};
