export const events = {
  title: 'Events',
  detailTitle: 'Event',
  create: 'Create event',
  edit: 'Edit event',
  editHint: 'Its members are notified',
  everyone: 'Everyone',
  cancelled: 'Cancelled',
  start: 'Start',
  end: 'End',
  upcoming: {
    title: 'Upcoming',
    empty: 'No upcoming events',
    emptyHint:
      "Put a training, meeting or inspection on your members' schedules.",
  },
  past: {
    title: 'Past',
    empty: 'No past events',
    emptyHint: 'Events move here once they end.',
  },
  form: {
    newEvent: 'New event',
    title: 'Title',
    titleExample: 'For example, CPR refresher',
    endDate: 'Last day',
    sameDay: 'Ends the same day',
    nextDay: 'Ends the next day',
    unitsHint:
      'Their members are notified and see it on their schedule. Choose none for everyone.',
    location: 'Location',
    created: 'Event created',
    updated: 'Event saved',
  },
  cancellation: {
    action: 'Cancel event',
    hint: 'Take it off every schedule',
    title: 'Cancel this event?',
    consequence:
      'It leaves every schedule, and its members are notified. This cannot be undone.',
    keep: 'Keep event',
    done: 'Event cancelled',
    notice: 'This event was cancelled.',
  },
  calendar: {
    title: 'Add to my calendar',
    introduction:
      'See your work schedule in Apple Calendar, Google Calendar or Outlook. Changes follow by themselves, though a calendar can take hours to show them.',
    contents: {
      shifts: 'Your shifts',
      shiftsHint: 'With unit, position and notes',
      timeOff: 'Approved time off',
      timeOffHint: 'Never its type or your note',
      events: 'Events',
      eventsHint: 'Trainings and meetings of your units',
    },
    privacy:
      'Anyone who has your link can see your schedule, so it is shown only once.',
    create: 'Create my link',
    created: 'Your calendar link is ready',
    waiting: 'Waiting for your calendar',
    waitingHint: 'No calendar has used your link yet.',
    connected: 'Calendar connected',
    connectedHint:
      'Last checked {{elapsed}}. Turnout always has the latest schedule.',
    subscribe: 'Open in my calendar',
    noCalendarApp:
      'No app on this phone opens calendar links. Add the link below on your calendar’s website instead.',
    address: 'Link for other calendars',
    addressHint:
      'Touch and hold to copy it. In Google Calendar on the web, choose Other calendars, then From URL. In Outlook, choose Add calendar, then Subscribe from web.',
    replace: {
      action: 'Get a new link',
      hint: 'If you lost or shared it',
      title: 'Replace your link?',
      consequence:
        'The current link stops working. Each calendar that uses it needs the new one.',
      confirm: 'Replace',
    },
    turnOff: {
      action: 'Turn off',
      hint: 'Stop sharing your schedule',
      title: 'Turn off your link?',
      consequence:
        'Your calendars stop updating. Remove Turnout from them too, so that they do not show old shifts.',
      confirm: 'Turn off',
      done: 'Calendar link turned off',
    },
  },
  errors: { event_cancelled: 'This event has already been cancelled.' },
};
