export const reminders = {
  title: 'Reminders',
  label: 'Reminder',
  defaultOffset: 'For new events',
  defaultOffsetHint:
    'You can change it for each event. Events you have already planned keep theirs.',
  untimedHint: 'Without a start time, the reminder counts back from {{time}}.',
  offset: {
    none: 'No reminder',
    atStart: 'At the start',
    minutes_one: '{{count}} minute before',
    minutes_other: '{{count}} minutes before',
    hours_one: '{{count}} hour before',
    hours_other: '{{count}} hours before',
    days_one: '{{count}} day before',
    days_other: '{{count}} days before',
  },
  permission: {
    granted: {
      title: 'Notifications are on',
      message: 'Reminders come from this phone, even offline.',
    },
    undetermined: {
      title: 'Get your reminders',
      message: 'Rallybook needs your permission to remind you.',
      action: 'Allow notifications',
    },
    denied: {
      title: 'Notifications are off',
      message:
        'You can plan as usual, but reminders only appear once you allow notifications in your phone’s settings.',
      action: 'Open settings',
    },
  },
};
