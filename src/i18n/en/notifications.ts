export const notifications = {
  title: 'Notifications',
  new: 'New',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  markAllRead: 'Mark all as read',
  markedAllRead: 'All marked as read',
  emptyTitle: 'No notifications yet',
  emptyMessage:
    'Schedule changes, open shifts and answers to your requests appear here.',
  emptyAction: 'Choose your alerts',
  channels: {
    reminders: 'Shift reminders',
    updates: 'Schedule, requests and messages',
  },
  categories: {
    reminder: { title: 'My shifts', description: 'Reminders and changes' },
    open_shift: { title: 'Open shifts', description: 'Shifts you can bid on' },
    bid: { title: 'Bids', description: 'Closings and results' },
    swap: { title: 'Swaps and covers', description: 'Offers and decisions' },
    pto: { title: 'Time off', description: 'Requests and decisions' },
    event: { title: 'Events', description: 'New, moved or cancelled' },
    message: { title: 'Messages', description: 'From administrators' },
  },
  setup: {
    title: 'Never miss a shift',
    turnOn: 'Turn on',
    dismiss: 'Not now',
    request: {
      text: 'Get a reminder before each shift, and an alert when your schedule changes.',
      action: 'Turn on notifications',
    },
    unblock: {
      text: 'This phone blocks notifications from Turnout, so you get no reminders or alerts.',
      action: 'Open phone settings',
    },
    allowExactAlarms: {
      text: 'Reminders can be up to an hour late unless you allow “Alarms & reminders” for Turnout.',
      action: 'Allow on-time reminders',
    },
  },
  config: {
    title: 'Notification config',
    explanation:
      'Choose which alerts can reach phones. Each member can turn off more. Everything still appears in the app’s notification list.',
    remindersOff:
      'With “My shifts” off, nobody gets a reminder before a shift.',
  },
  errors: {},
};
