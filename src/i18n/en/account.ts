export const account = {
  appName: 'Turnout',
  signIn: {
    tagline: 'Your shifts, trades and time in one place',
    organizationCode: 'Organization code',
    submit: 'Sign in',
    hint: 'Your administrator has your code. We will email you a one-time code to sign in.',
    createOrganization: 'Set up a new organization',
    interrupted: 'Sign-in did not finish.',
    notEnrolledHint:
      'Ask your administrator to add your email address, or sign in with a different one.',
    unsentPunches_one:
      '{{count}} punch is waiting on this phone. It will be sent when its owner signs in.',
    unsentPunches_other:
      '{{count}} punches are waiting on this phone. Each will be sent when its owner signs in.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Shift reminders and notifications stop on this phone. To sign in again you need a code from your email.',
    unsentPunches_one:
      '{{count}} punch has not been sent. It stays on this phone, and reaches your timecard only after you sign in here again.',
    unsentPunches_other:
      '{{count}} punches have not been sent. They stay on this phone, and reach your timecard only after you sign in here again.',
  },
  more: {
    admin: { title: 'Admin', hint: 'Schedule, people and payroll' },
    supervisor: { title: 'Team', hint: 'Sick calls, staffing and timecards' },
    timecard: { hint: 'Hours by pay period' },
    timeOff: { hint: 'Balances and requests' },
    messages: { hint: 'From administrators' },
    settings: { hint: 'Reminders, alerts and language' },
    unread_one: '{{count}} new',
    unread_other: '{{count}} new',
  },
  errors: {
    unknown_organization:
      'No organization has this code. Check it with your administrator.',
    sign_in_expired: 'That sign-in has expired. Sign in again.',
  },
};
