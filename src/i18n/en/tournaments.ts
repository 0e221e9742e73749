export const tournaments = {
  title: 'Tournaments',
  add: 'Add tournament',
  search: 'Name or location',
  status: { running: 'In progress', upcoming: 'Upcoming', past: 'Past' },
  recordLabel: '{{wins}} won, {{losses}} lost',
  summary: {
    next: 'Next: {{name}}, {{date}}',
    total_one: '{{count}} tournament',
    total_other: '{{count}} tournaments',
  },
  empty: {
    title: 'No tournaments yet',
    message: 'Add a tournament or a league season to keep its matches together.',
    action: 'Add your first tournament',
  },
  detail: {
    startsIn: 'In {{dayCount}} days',
    record: 'Matches won – lost',
    ownRecord: 'Your own matches',
    noResult: 'No result yet',
    noMatches: {
      title: 'No matches yet',
      message: 'Add each match as you play it, and your results will add up here.',
    },
  },
  plan: {
    title: 'Start time and reminder',
    add: 'Add a start time and reminder',
    withReminder: 'Reminder on',
    withoutReminder: 'No reminder',
  },
  form: {
    newTitle: 'New tournament',
    editTitle: 'Edit tournament',
    name: 'Name',
    startDate: 'First day',
    endDate: 'Last day',
    locationPlaceholder: 'Hall or town',
    level: 'Level',
    levelPlaceholder: 'Choose below or type your own',
    levels: {
      club: 'Club',
      local: 'Local',
      regional: 'Regional',
      national: 'National',
      international: 'International',
    },
    saved: 'Tournament saved',
  },
  deletion: {
    title: 'Delete “{{name}}”?',
    message: 'It is removed from your calendar, along with any reminder. This cannot be undone.',
    messageWithMatches_one:
      'Its match stays in your journal. The tournament is removed from your calendar, along with any reminder.',
    messageWithMatches_other:
      'Its {{count}} matches stay in your journal. The tournament is removed from your calendar, along with any reminder.',
    done: 'Tournament deleted',
  },
};
