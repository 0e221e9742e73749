export const home = {
  title: 'Your {{month}}',
  record: 'Matches won – lost',
  noMatches: 'No result yet this month',
  practiceTime: 'Practice time',
  sessions: 'Sessions',
  sessionCount: '{{sessionCount}}',
  welcome: {
    title: 'Welcome to Rallybook',
    heading: 'Your first page is waiting',
    message: 'Log a practice or a match, and your month will add up here.',
    privacy: 'No account needed.\nYour journal stays on this phone.',
    returning: 'Used Rallybook before?',
    restore: 'Restore your journal',
    signIn: 'Sign in',
  },
};
